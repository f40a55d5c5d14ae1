- headword: accessorium sequitur principale
  kind: maxim
  domain: property
  minLevel: 5
  plain: Ce qui dépend d'une chose plus importante connaît le même sort qu'elle.
  licence: L'élément secondaire suit le régime de celui dont il dépend. Ainsi la cession d'une créance emporte celle des sûretés qui la garantissent.
  variants: [l'accessoire suit le principal]
  related: [accession, superficies solo cedit]
- headword: quieta non movere
  kind: maxim
  domain: property
  minLevel: 7
  plain: Mieux vaut ne pas bouleverser une situation paisible et installée depuis longtemps.
  licence: Il ne faut pas troubler ce qui est paisible. Ce précepte de paix sociale inspire la prescription et la protection de la possession.
  related: [stare decisis et non quieta movere, prescription acquisitive]
- headword: resoluto jure dantis, resolvitur jus accipientis
  kind: maxim
  domain: property
  minLevel: 6
  plain: Si le droit du vendeur est effacé après coup, celui de son acheteur disparaît aussi.
  licence: L'anéantissement du droit de l'auteur entraîne celui du droit de son ayant cause. La possession de bonne foi, la prescription et l'apparence tempèrent ces disparitions en cascade.
  related: [nemo plus juris ad alium transferre potest quam ipse habet]
- headword: superficies solo cedit
  kind: maxim
  domain: property
  minLevel: 5
  plain: Ce qui est construit ou planté sur un terrain appartient au propriétaire du terrain.
  licence: Ce qui s'élève sur le sol revient au maître du sol. La règle fonde l'accession immobilière et peut être écartée par convention.
  articles: [civ 553]
  related: [accession, droit de superficie, accessorium sequitur principale]
- headword: nemo plus juris ad alium transferre potest quam ipse habet
  kind: maxim
  domain: property
  minLevel: 5
  plain: On ne peut pas donner ou vendre plus que ce que l'on a.
  licence: Nul ne transmet à autrui davantage de droits qu'il n'en a. L'acquéreur de bonne foi peut toutefois être protégé par la possession ou par l'apparence.
  variants: [nemo plus juris]
  related: [acquisition a non domino, "resoluto jure dantis, resolvitur jus accipientis", nemo dat quod non habet]
- headword: prior tempore, potior jure
  kind: maxim
  domain: property
  minLevel: 5
  plain: Entre deux personnes qui ont des droits concurrents, la première arrivée l'emporte.
  licence: Le premier en date est préféré en droit. Entre sûretés publiées, l'antériorité s'apprécie au jour de l'inscription ; la règle ne joue pas entre créanciers chirographaires.
  related: [rang des créanciers]
- headword: nemini res sua servit
  kind: maxim
  domain: property
  minLevel: 6
  plain: On ne peut pas avoir un droit de passage ou une charge semblable sur son propre terrain.
  licence: Nul n'a de servitude sur sa propre chose. La réunion des deux fonds dans la même main éteint donc la charge par confusion.
  articles: [civ 705]
  related: [servitude, destination du père de famille]
- headword: in re communi melior est causa prohibentis
  kind: maxim
  domain: property
  minLevel: 7
  plain: Quand un bien appartient à plusieurs, celui qui refuse un changement l'emporte sur celui qui le veut.
  licence: Sur une chose indivise, la position de celui qui s'oppose prévaut. L'adage exprime la règle d'unanimité, assouplie depuis 2006 par une majorité des deux tiers pour l'administration.
  articles: [civ 815-3]
  related: [indivision]
- headword: servitus in faciendo consistere nequit
  kind: maxim
  domain: property
  minLevel: 7
  plain: Une charge pesant sur un terrain oblige à laisser faire ou à s'abstenir, pas à travailler pour le voisin.
  licence: Une charge foncière ne peut avoir pour objet principal une prestation positive. Le titre peut seulement mettre des travaux accessoires à la charge du fonds servant.
  articles: [civ 686, civ 698]
  related: [servitude, obligation réelle]
- headword: res mobilis, res vilis
  kind: maxim
  domain: property
  minLevel: 5
  plain: Selon une idée ancienne, les objets valent peu à côté des terres et des maisons.
  licence: Chose mobilière, chose de peu de valeur. Démenti par l'essor des richesses incorporelles, l'adage explique la protection supérieure accordée aux immeubles en 1804.
  related: [meuble]
- headword: spoliatus ante omnia restituendus
  kind: maxim
  domain: property
  minLevel: 7
  plain: Celui qu'on a chassé de force doit d'abord retrouver son bien, avant toute discussion sur les droits de chacun.
  licence: La victime d'une dépossession violente doit être rétablie avant tout examen du fond. D'origine canonique, l'adage fondait l'ancienne action en réintégration.
  related: [possessoire]
- headword: in pari causa melior est causa possidentis
  kind: maxim
  domain: property
  minLevel: 6
  plain: Quand aucun des deux adversaires ne prouve mieux son droit, celui qui a la chose la garde.
  licence: À égalité de preuves, celui qui tient la chose est préféré. Défendeur à la revendication, il l'emporte tant que son adversaire n'établit pas un droit meilleur.
  related: [possession, revendication]
- headword: res transit cum suo onere
  kind: maxim
  domain: property
  minLevel: 7
  plain: Celui qui achète un bien le reçoit avec les charges qui pèsent dessus.
  licence: La chose passe à l'acquéreur avec ses charges. Servitudes et hypothèques régulièrement publiées continuent ainsi de grever l'immeuble après sa vente.
  related: [droit de suite]
- headword: tantum praescriptum quantum possessum
  kind: maxim
  domain: property
  minLevel: 7
  plain: Le temps ne rend propriétaire que de la partie que l'on a réellement occupée.
  licence: On n'acquiert par l'écoulement du temps que dans la mesure de sa maîtrise effective. L'usucapion est limitée à la surface et au droit réellement exercés.
  related: [prescription acquisitive, usucapion]
- headword: res nullius cedit primo occupanti
  kind: maxim
  domain: property
  minLevel: 7
  plain: Ce qui n'est à personne appartient au premier qui le prend.
  licence: La chose sans maître revient à celui qui s'en empare le premier. La règle ne vaut que pour les meubles, les immeubles sans maître étant attribués aux personnes publiques.
  related: [occupation, res nullius]
- headword: cujus est solum, ejus est usque ad caelum
  kind: maxim
  domain: property
  minLevel: 7
  plain: Celui qui possède un terrain possède aussi l'espace situé au-dessus.
  licence: Le maître du sol l'est jusqu'au ciel. Cette extension verticale de la propriété est limitée par l'urbanisme et par la liberté de circulation aérienne.
  articles: [civ 552]
  related: [tréfonds, superficies solo cedit]
- headword: en fait de meubles, la possession vaut titre
  kind: maxim
  domain: property
  minLevel: 5
  plain: Celui qui a honnêtement un objet entre les mains, comme le sien, en est considéré comme le propriétaire.
  licence: Celui qui tient de bonne foi, en maître, une chose mobilière corporelle en est réputé propriétaire. La chose perdue ou volée peut toutefois être revendiquée pendant trois ans.
  articles: [civ 2276]
  related: [acquisition a non domino, possession]
- headword: nemo sibi causam possessionis mutare potest
  kind: maxim
  domain: property
  minLevel: 7
  plain: Un locataire ne devient pas maître des lieux simplement parce qu'il décide de se voir ainsi.
  licence: Nul ne peut changer par sa seule volonté le titre auquel il tient une chose. Le détenteur précaire ne prescrit donc pas, sauf interversion.
  articles: [civ 2270]
  related: [interversion de titre, détention précaire]
- headword: mala fides superveniens non nocet
  kind: maxim
  domain: property
  minLevel: 7
  plain: L'acheteur honnête ne perd pas son avantage s'il apprend plus tard que le vendeur n'était pas propriétaire.
  licence: La mauvaise foi survenue après coup ne nuit pas. Pour la prescription abrégée, la croyance du possesseur s'apprécie au seul moment de l'acquisition.
  articles: [civ 2275]
  related: [possesseur de bonne foi]
- headword: nemo invitus compellitur ad communionem
  kind: maxim
  domain: property
  minLevel: 7
  plain: Personne n'est obligé de rester propriétaire d'un bien avec d'autres.
  licence: Nul n'est tenu malgré lui de rester en indivision. Chacun peut provoquer le partage, à moins d'un sursis judiciaire ou conventionnel.
  articles: [civ 815]
  related: [indivision, partage]
- headword: bona non intelliguntur nisi deducto aere alieno
  kind: maxim
  domain: property
  minLevel: 7
  plain: La vraie fortune d'une personne est ce qui lui reste une fois ses dettes retirées.
  licence: Les biens ne s'entendent que déduction faite des dettes. L'adage exprime la corrélation de l'actif et du passif au sein du patrimoine.
  related: [patrimoine, universalité de droit]
- headword: pretium succedit loco rei
  kind: maxim
  domain: property
  minLevel: 7
  plain: Quand un bien est vendu, l'argent reçu le remplace et suit les mêmes règles.
  licence: Le prix prend la place de la chose. Les droits qui portaient sur le bien aliéné se reportent, dans les cas admis, sur la somme obtenue.
  related: [subrogation réelle, subrogatum capit naturam subrogati]
- headword: servitus servitutis esse non potest
  kind: maxim
  domain: property
  minLevel: 7
  plain: Celui qui a un droit de passage ne peut pas en détacher un autre au profit d'un troisième terrain.
  licence: Une charge foncière ne peut elle-même être grevée d'une charge de même nature. Accessoire du fonds dominant, elle ne peut en être séparée pour profiter à un autre.
  related: [servitude]
- headword: hypotheca est tota in toto et tota in qualibet parte
  kind: maxim
  domain: property
  minLevel: 7
  plain: Chaque morceau d'un immeuble donné en garantie répond de toute la dette.
  licence: La sûreté immobilière grève tout entière l'ensemble du bien et chacune de ses parties. Indivisible, elle survit intacte au partage de l'immeuble comme au paiement partiel.
  related: [hypothèque]
- headword: servitutibus civiliter utendum est
  kind: maxim
  domain: property
  minLevel: 7
  plain: Celui qui a un droit sur le terrain voisin doit s'en servir en gênant le moins possible.
  licence: Il faut user avec modération des charges établies sur le fonds d'autrui. Leur bénéficiaire doit respecter son titre, sans aggraver la condition du fonds servant.
  articles: [civ 702]
  related: [servitude, fonds servant]
- headword: subrogatum capit naturam subrogati
  kind: maxim
  domain: property
  minLevel: 7
  plain: Un bien qui en remplace un autre est traité comme lui.
  licence: Le bien de remplacement emprunte la condition juridique du bien remplacé. Ainsi, ce qu'un époux reçoit en échange d'un propre est en principe lui-même propre.
  related: [subrogation réelle, pretium succedit loco rei]
- headword: bona fides praesumitur
  kind: maxim
  domain: property
  minLevel: 6
  plain: Chacun est supposé honnête tant que le contraire n'est pas démontré.
  licence: La bonne foi se suppose et n'a pas à être établie. Il revient à celui qui allègue la mauvaise foi d'en apporter la preuve.
  articles: [civ 2274]
  related: [bonne foi, possesseur de bonne foi]
- headword: nihil commune habet proprietas cum possessione
  kind: maxim
  domain: property
  minLevel: 7
  plain: Avoir une chose entre les mains et en être le vrai maître sont deux questions différentes.
  licence: Le droit sur la chose n'a rien de commun avec sa maîtrise de fait. Attribuée à Ulpien, la formule justifiait la séparation du pétitoire et du possessoire.
  related: [pétitoire, possessoire]
- headword: mobilia non habent sequelam
  kind: maxim
  domain: property
  minLevel: 7
  plain: Selon une règle ancienne, un créancier ne peut pas poursuivre un objet chez celui qui l'a acheté.
  licence: Les meubles n'ont pas de suite par hypothèque. Cette règle coutumière est tempérée par les hypothèques sur navires et aéronefs et par le gage publié.
  related: [droit de suite]
