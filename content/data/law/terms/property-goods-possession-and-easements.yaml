- headword: jouissance
  domain: property
  minLevel: 4
  plain: Fait de pouvoir profiter d'un bien, en s'en servant ou en touchant ce qu'il rapporte.
  licence: Bénéfice des utilités d'une chose, comprenant son usage et la perception de ses fruits. Appliqué à un droit, le mot désigne le fait d'en être titulaire, par opposition à son exercice.
  related: [usus, fructus, usufruit]
- headword: mitoyenneté
  domain: property
  minLevel: 4
  plain: Situation d'un mur ou d'une haie qui sépare deux terrains et appartient aux deux voisins.
  licence: Propriété commune et forcée d'une clôture séparant deux fonds contigus. Présumée pour certains murs, elle oblige les voisins à partager les frais d'entretien.
  articles: [civ 653, civ 655]
  related: [clôture, indivision]
- headword: bien incorporel
  domain: property
  minLevel: 4
  plain: Richesse que l'on ne peut pas toucher, comme une marque ou une action de société.
  licence: Élément du patrimoine dépourvu d'existence matérielle, tel qu'une créance, un brevet ou un fonds de commerce. Il est le plus souvent meuble.
  contrasts: [bien corporel]
  related: [bien, meuble par détermination de la loi]
- headword: bien corporel
  domain: property
  minLevel: 4
  plain: Chose que l'on peut toucher et posséder, comme une table ou une maison.
  licence: Chose appropriée ayant une existence matérielle, qu'elle soit meuble ou immeuble. Elle se prête à une appréhension physique et donc à la possession.
  contrasts: [bien incorporel]
  related: [bien, chose]
- headword: détention précaire
  domain: property
  minLevel: 5
  plain: Fait d'avoir entre les mains la chose d'un autre en sachant qu'on devra la rendre, comme un locataire.
  licence: Maîtrise matérielle d'une chose exercée en vertu d'un titre qui reconnaît le droit d'autrui et oblige à restituer. Elle ne permet pas de prescrire.
  articles: [civ 2266]
  contrasts: [possession]
  related: [interversion de titre, corpus]
- headword: usus
  kind: latin
  domain: property
  minLevel: 4
  plain: Droit de se servir d'une chose, par exemple d'habiter sa maison.
  licence: Attribut de la propriété permettant de se servir personnellement de la chose, ou de ne pas s'en servir. Il passe à l'usufruitier en cas de démembrement.
  contrasts: [fructus, abusus]
  related: [jouissance]
- headword: fructus
  kind: latin
  domain: property
  minLevel: 4
  plain: Droit de toucher ce qu'une chose rapporte, comme des loyers ou des récoltes.
  licence: Attribut de la propriété permettant de percevoir les revenus périodiques de la chose. Joint au droit de s'en servir, il forme l'usufruit.
  contrasts: [usus, abusus]
  related: [fruit, jouissance]
- headword: abusus
  kind: latin
  domain: property
  minLevel: 4
  plain: Droit de vendre, de donner ou même de détruire ce qui nous appartient.
  licence: Attribut de la propriété permettant de disposer de la chose, juridiquement en l'aliénant ou matériellement en la transformant ou en la détruisant.
  contrasts: [usus, fructus]
  related: [nue-propriété]
- headword: immeuble par nature
  domain: property
  minLevel: 5
  plain: Terrain, ou tout ce qui y est fixé, comme un bâtiment ou un arbre.
  licence: Bien caractérisé par sa fixité physique, soit le sol et ce qui s'y incorpore. La catégorie comprend les bâtiments et les végétaux sur pied.
  articles: [civ 518]
  contrasts: [immeuble par destination, meuble par nature]
  related: [immeuble]
- headword: meuble par nature
  domain: property
  minLevel: 5
  plain: Objet que l'on peut transporter d'un endroit à un autre, comme un livre ou une voiture.
  licence: Chose corporelle susceptible d'être déplacée. Elle relève du régime mobilier tant qu'elle n'est ni incorporée à un fonds ni immobilisée par destination.
  articles: [civ 528]
  contrasts: [meuble par détermination de la loi, immeuble par nature]
  related: [meuble, meubles meublants]
- headword: meuble par anticipation
  domain: property
  minLevel: 5
  plain: Chose encore attachée au sol mais déjà traitée comme détachée, telle une récolte vendue sur pied.
  licence: Immeuble par nature que la jurisprudence soumet au régime mobilier parce qu'il est destiné à être prochainement séparé du sol, comme des arbres vendus pour être abattus.
  contrasts: [immeuble par destination]
  related: [meuble]
- headword: meuble par détermination de la loi
  domain: property
  minLevel: 5
  plain: Richesse immatérielle, comme une part de société, que le code range avec les objets déplaçables.
  licence: Droit incorporel auquel un texte attribue le caractère mobilier, comme les créances de somme d'argent ou les parts sociales, même si la société possède des immeubles.
  articles: [civ 529]
  contrasts: [meuble par nature]
  related: [bien incorporel, meuble]
- headword: meubles meublants
  domain: property
  minLevel: 5
  plain: Objets qui équipent et décorent un logement, comme les lits, les tables et les miroirs.
  licence: Objets destinés à l'usage et à l'ornement d'une habitation. Les collections de tableaux placées dans des galeries ou des pièces particulières en sont exclues.
  articles: [civ 534]
  related: [meuble par nature]
- headword: chose commune
  domain: property
  minLevel: 5
  plain: Ce qui ne peut appartenir à personne et sert à tous, comme l'air.
  licence: Ressource insusceptible d'appropriation dans son ensemble et dont l'usage est ouvert à tous, tels l'air ou l'eau de mer. Des lois de police en règlent l'utilisation.
  articles: [civ 714]
  synonyms: [res communis]
  contrasts: [res nullius]
  related: [chose]
- headword: fruit
  domain: property
  minLevel: 5
  plain: Ce qu'un bien rapporte régulièrement sans s'épuiser, comme une récolte ou un loyer.
  licence: Revenu qu'une chose fournit périodiquement sans altération de sa substance. Naturel, industriel ou civil, il revient au propriétaire, à l'usufruitier ou au possesseur de bonne foi.
  articles: [civ 547]
  contrasts: [produits]
  related: [fruit civil, fruit naturel, fruit industriel]
- headword: produits
  domain: property
  minLevel: 5
  plain: Ce qu'on tire d'un bien en l'entamant, comme les pierres d'une carrière.
  licence: Éléments prélevés sur une chose sans périodicité et au prix d'une diminution de sa substance. Fractions du capital, ils reviennent au propriétaire et non à l'usufruitier.
  contrasts: [fruit]
  related: [nue-propriété]
- headword: fruit civil
  domain: property
  minLevel: 5
  plain: Argent qu'un bien rapporte régulièrement, comme un loyer ou des intérêts.
  licence: Revenu périodique en argent dû par un tiers en contrepartie de la jouissance d'un bien. Il s'acquiert jour par jour.
  articles: [civ 584, civ 586]
  contrasts: [fruit naturel, fruit industriel]
  related: [fruit]
- headword: fruit naturel
  domain: property
  minLevel: 5
  plain: Ce que la terre donne toute seule, comme l'herbe d'un pré, ainsi que les petits des animaux.
  licence: Production périodique spontanée de la terre, à laquelle la loi assimile le croît des animaux. L'usufruitier l'acquiert par la perception.
  articles: [civ 583]
  contrasts: [fruit industriel, fruit civil]
  related: [fruit]
- headword: fruit industriel
  domain: property
  minLevel: 5
  plain: Ce que la terre donne grâce au travail humain, comme le blé ou le raisin.
  licence: Production périodique d'un fonds obtenue par la culture. L'adjectif renvoie au travail de l'homme et non à une activité manufacturière.
  articles: [civ 583]
  contrasts: [fruit naturel, fruit civil]
  related: [fruit]
- headword: chose hors du commerce
  domain: property
  minLevel: 5
  plain: Ce que la loi interdit de vendre ou d'acheter, comme le droit de vote.
  licence: Objet soustrait à la circulation juridique, qui ne peut valablement être cédé en raison de sa nature ou de l'ordre public. Les marchandises contrefaites en sont un exemple.
  articles: [civ 1598]
  related: [inaliénabilité, chose]
- headword: res nullius
  kind: latin
  domain: property
  minLevel: 5
  plain: Ce qui n'a encore jamais eu de propriétaire, comme un poisson dans la mer.
  licence: Chose appropriable qui n'a encore appartenu à personne, tel le gibier. Elle s'acquiert par occupation, dans le respect des règles de chasse et de pêche.
  contrasts: [res derelicta, chose commune]
  related: [occupation]
- headword: res derelicta
  kind: latin
  domain: property
  minLevel: 5
  plain: Objet que son propriétaire a jeté volontairement et que chacun peut prendre.
  licence: Chose mobilière abandonnée par son maître avec l'intention de renoncer à sa propriété. Celui qui s'en empare l'acquiert sans commettre de vol.
  contrasts: [épave, res nullius]
  related: [occupation]
- headword: chose
  domain: property
  minLevel: 5
  plain: En droit, tout ce qui n'est pas une personne et sur quoi on peut éventuellement avoir des droits.
  licence: Entité, matérielle ou non, dépourvue de personnalité juridique et susceptible d'être objet de droits ou d'usage. Elle devient un bien lorsqu'elle est appropriable.
  related: [bien, bien corporel]
- headword: propriétaire
  domain: property
  minLevel: 1
  plain: Personne à qui une chose appartient et qui peut la garder, la prêter ou la vendre.
  licence: Titulaire du droit exclusif et perpétuel d'user, de jouir et de disposer d'un bien, dans les limites fixées par les lois et règlements.
  articles: [civ 544]
  contrasts: [locataire]
  related: [droit de propriété, propriété]
- headword: trésor
  domain: property
  minLevel: 2
  plain: Objet caché ou enterré, découvert par hasard, et dont personne ne peut prouver qu'il est à lui.
  licence: Meuble dissimulé ou enfoui, trouvé fortuitement et dont nul n'établit la propriété. Découvert chez autrui, il se partage par moitié entre l'inventeur et le maître du fonds.
  articles: [civ 716]
  contrasts: [épave]
  related: [inventeur]
- headword: universalité de fait
  domain: property
  minLevel: 5
  plain: Groupe de biens traité comme un seul, sans les dettes, par exemple un troupeau ou une bibliothèque.
  licence: Ensemble de biens réunis par une destination commune et traité comme un bien unique, sans passif propre. Le fonds de commerce et le portefeuille de valeurs mobilières en relèvent.
  contrasts: [universalité de droit]
  related: [fonds de commerce]
- headword: universalité de droit
  domain: property
  minLevel: 5
  plain: Ensemble où des biens et des dettes sont inséparables, comme un héritage.
  licence: Masse comprenant un actif et un passif corrélés, le premier répondant du second. Le patrimoine en est le modèle.
  contrasts: [universalité de fait]
  related: [patrimoine]
- headword: démembrement du droit de propriété
  domain: property
  minLevel: 5
  plain: Partage des pouvoirs sur un bien, l'un pouvant par exemple en profiter tandis qu'un autre en reste le maître.
  licence: Répartition des prérogatives sur une chose entre titulaires de droits réels de nature différente. L'usufruit, le droit d'usage et les servitudes en sont les formes classiques.
  variants: [démembrement de propriété]
  contrasts: [indivision]
  related: [usufruit, nue-propriété]
- headword: patrimoine d'affectation
  domain: property
  minLevel: 5
  plain: Ensemble de biens et de dettes mis à part pour un but précis, comme une activité professionnelle.
  licence: Masse autonome d'actif et de passif dont l'unité tient à un but et non à une personne. La fiducie et le statut de l'entrepreneur individuel en sont des applications.
  contrasts: [unicité du patrimoine]
  related: [fiducie, patrimoine, universalité de droit]
- headword: unicité du patrimoine
  domain: property
  minLevel: 5
  plain: Idée que tous les biens et toutes les dettes d'une personne forment un seul ensemble.
  licence: Principe, systématisé par Aubry et Rau, selon lequel chaque personne n'a qu'une masse de biens répondant de toutes ses dettes. La loi y déroge aujourd'hui largement.
  contrasts: [patrimoine d'affectation]
  related: [patrimoine]
- headword: usufruitier
  domain: property
  minLevel: 4
  plain: Personne qui peut utiliser le bien d'un autre et en toucher les revenus, souvent jusqu'à sa mort.
  licence: Titulaire d'un droit réel temporaire d'usage et de jouissance sur la chose d'autrui. Il doit en conserver la substance et assumer les réparations d'entretien.
  articles: [civ 578, civ 605]
  related: [usufruit, nue-propriété]
- headword: bornage
  domain: property
  minLevel: 4
  plain: Opération qui fixe la limite entre deux terrains et la marque par des repères.
  licence: Détermination, amiable ou judiciaire, de la ligne séparant deux fonds contigus, matérialisée par des repères. Tout propriétaire peut l'imposer à son voisin, à frais communs.
  articles: [civ 646]
  contrasts: [clôture]
  related: [cadastre]
- headword: servitude conventionnelle
  domain: property
  minLevel: 5
  plain: Charge que des voisins créent par un accord sur un terrain au profit d'un autre.
  licence: Charge réelle établie par contrat sur un fonds pour l'utilité d'un autre. Son titre en règle l'étendue, et sa publication la rend opposable aux acquéreurs.
  articles: [civ 686]
  contrasts: [servitude légale]
  related: [servitude]
- headword: servitude légale
  domain: property
  minLevel: 5
  plain: Charge imposée à un terrain par les textes, sans que son propriétaire ait donné son accord.
  licence: Charge foncière instituée directement par un texte, pour l'utilité publique ou celle des particuliers. Le passage en cas d'enclave en est un exemple.
  articles: [civ 649]
  contrasts: [servitude conventionnelle]
  related: [servitude, droit de passage]
- headword: subrogation réelle
  domain: property
  minLevel: 5
  plain: Remplacement d'un bien par un autre qui suit les mêmes règles, comme l'indemnité versée pour une maison brûlée.
  licence: Substitution d'un bien à un autre dans un patrimoine ou dans l'assiette d'un droit, le nouveau étant soumis au régime de l'ancien.
  contrasts: [subrogation personnelle]
  related: [subrogatum capit naturam subrogati, subrogation]
- headword: obligation réelle
  domain: property
  minLevel: 6
  plain: Devoir qui pèse sur quelqu'un parce qu'il possède un bien, et qui passe à l'acheteur suivant.
  licence: Dette attachée à la propriété d'une chose, transmise avec elle et dont on peut en principe se libérer en l'abandonnant. L'entretien du mur mitoyen en est l'exemple classique.
  synonyms: [obligation propter rem]
  related: [servitude, mitoyenneté]
- headword: fonds dominant
  domain: property
  minLevel: 5
  plain: Terrain qui profite d'un droit sur le terrain voisin, par exemple pour y passer.
  licence: Immeuble au profit duquel une servitude est établie. Le bénéfice de celle-ci se transmet avec lui à tous ses propriétaires successifs.
  contrasts: [fonds servant]
  related: [servitude]
- headword: fonds servant
  domain: property
  minLevel: 5
  plain: Terrain qui doit supporter une charge au profit du terrain voisin, comme un passage.
  licence: Immeuble grevé d'une charge réelle pour l'utilité d'un autre. Son propriétaire ne doit rien faire qui en diminue l'usage ou le rende plus incommode.
  articles: [civ 701]
  contrasts: [fonds dominant]
  related: [servitude]
- headword: droit réel accessoire
  domain: property
  minLevel: 5
  plain: Pouvoir sur un bien qui sert seulement à garantir une dette, sans permettre de l'utiliser.
  licence: Prérogative portant sur la valeur d'une chose et attachée à une créance qu'elle garantit. Elle s'éteint en principe avec cette créance.
  related: [sûreté réelle, droit réel, hypothèque]
- headword: droit réel de jouissance spéciale
  domain: property
  minLevel: 6
  plain: Pouvoir sur mesure qu'un propriétaire accorde à quelqu'un pour un usage précis de son bien.
  licence: Prérogative sur la chose d'autrui, créée par convention hors des types légaux et limitée à une utilité déterminée. L'arrêt Maison de Poésie l'a admise en 2012.
  related: [droit réel, démembrement du droit de propriété]
- headword: droit de superficie
  domain: property
  minLevel: 6
  plain: Fait d'être propriétaire d'un bâtiment ou de plantations sur un terrain qui appartient à un autre.
  licence: Propriété des constructions ou plantations dissociée de celle du sol qui les porte. Elle résulte d'un titre écartant l'accession, ou de la prescription.
  contrasts: [tréfonds]
  related: [accession, division en volumes]
- headword: droit de passage
  domain: property
  minLevel: 3
  plain: Possibilité de traverser le terrain du voisin pour arriver chez soi.
  licence: Servitude permettant de traverser le fonds d'autrui. Elle naît d'un titre ou, en cas d'enclave, de la loi, moyennant une indemnité proportionnée au dommage.
  articles: [civ 682]
  variants: [servitude de passage]
  related: [enclave, servitude, servitude discontinue]
- headword: droit d'usage et d'habitation
  domain: property
  minLevel: 5
  plain: Possibilité de vivre dans le logement d'un autre avec sa famille, sans pouvoir le louer.
  licence: Droit réel temporaire permettant de se servir d'un bien ou de l'occuper dans la limite de ses besoins et de ceux de sa famille. Il ne peut être ni cédé ni loué.
  articles: [civ 631, civ 634]
  related: [usufruit, démembrement du droit de propriété]
- headword: corps certain
  domain: property
  minLevel: 5
  plain: Objet précis qui ne peut pas être remplacé par un autre, comme tel tableau.
  licence: Chose désignée dans son individualité, à laquelle le débiteur ne peut en substituer une autre. Sa propriété se transfère en principe dès l'échange des consentements.
  contrasts: [chose de genre]
  related: [chose]
- headword: chose de genre
  domain: property
  minLevel: 5
  plain: Marchandise désignée seulement par son type et sa quantité, comme cent kilos de blé.
  licence: Bien déterminé seulement par son espèce et sa quantité. Sa propriété ne passe à l'acheteur qu'avec l'individualisation, et sa perte ne libère pas le débiteur.
  contrasts: [corps certain]
  related: [fongible, chose]
- headword: quasi-usufruit
  domain: property
  minLevel: 6
  plain: Droit de dépenser l'argent ou de consommer les biens d'un autre, à condition d'en rendre l'équivalent à la fin.
  licence: Droit de jouissance portant sur des choses consomptibles, dont le titulaire peut disposer à charge d'en restituer l'équivalent ou la valeur à son extinction.
  articles: [civ 587]
  related: [usufruit, consomptible]
- headword: tréfonds
  domain: property
  minLevel: 6
  plain: Partie d'un terrain située en profondeur, sous la surface.
  licence: Sous-sol d'un immeuble, envisagé comme objet de propriété. Il appartient en principe au maître du sol, sous réserve notamment du droit minier, et peut être cédé séparément.
  articles: [civ 552]
  contrasts: [droit de superficie]
  related: [division en volumes]
- headword: empiètement
  domain: property
  minLevel: 5
  plain: Fait qu'une construction déborde, même de très peu, sur le terrain du voisin.
  licence: Débordement d'un ouvrage sur le fonds contigu. Le voisin peut en exiger la suppression, même si l'atteinte est minime et le constructeur de bonne foi.
  articles: [civ 545]
  variants: [empiétement]
  contrasts: [construction sur le terrain d'autrui]
  related: [bornage]
- headword: fongible
  kind: adjective
  domain: property
  minLevel: 5
  plain: Se dit d'une chose qu'on peut remplacer par une autre toute pareille, comme un billet de banque.
  licence: Se dit de choses interchangeables, qui peuvent tenir lieu l'une de l'autre dans un paiement. Cette qualité conditionne la compensation légale.
  related: [chose de genre, consomptible]
- headword: consomptible
  kind: adjective
  domain: property
  minLevel: 5
  plain: Se dit d'une chose qui disparaît quand on s'en sert, comme la nourriture ou l'essence.
  licence: Se dit d'un bien dont le premier usage entraîne la destruction ou l'aliénation, comme les denrées ou la monnaie. Sa restitution se fait par équivalent.
  related: [fongible, quasi-usufruit]
- headword: enclave
  domain: property
  minLevel: 4
  plain: Situation d'un terrain entouré par d'autres et sans accès suffisant à la route.
  licence: État d'un fonds privé d'issue suffisante sur la voie publique. Il ouvre droit à un passage sur les fonds voisins, sauf si le propriétaire l'a lui-même créé.
  articles: [civ 682]
  related: [droit de passage]
- headword: clôture
  domain: property
  minLevel: 3
  plain: Mur, haie ou grillage qui ferme un terrain et le sépare de l'extérieur.
  licence: Ouvrage ou plantation fermant l'accès à un fonds. Tout propriétaire peut en établir une, sous réserve des servitudes de passage et des règles d'urbanisme.
  articles: [civ 647]
  contrasts: [bornage]
  related: [mitoyenneté]
- headword: cadastre
  domain: property
  minLevel: 3
  plain: Plan officiel qui montre tous les terrains d'une commune et sert à calculer les impôts locaux.
  licence: Documentation administrative recensant et évaluant les parcelles de chaque commune à des fins fiscales. Elle ne vaut pas titre de propriété, mais simple indice.
  contrasts: [publicité foncière]
  related: [valeur locative cadastrale]
- headword: livre foncier
  domain: property
  minLevel: 6
  plain: Registre des terrains et de leurs propriétaires, propre à l'Alsace et à la Moselle.
  licence: Registre de publicité immobilière du droit local alsacien-mosellan, tenu sous le contrôle d'un juge. L'inscription y fait présumer l'existence du droit.
  related: [publicité foncière]
- headword: alluvion
  domain: property
  minLevel: 6
  plain: Terre déposée peu à peu par une rivière, qui agrandit le terrain situé au bord.
  licence: Accroissement formé progressivement et imperceptiblement le long d'un fonds par les dépôts d'un cours d'eau. Il profite au riverain par accession naturelle.
  articles: [civ 556]
  related: [accession]
- headword: spécification
  domain: property
  minLevel: 6
  plain: Fabrication d'un objet nouveau avec la matière d'un autre, comme une statue taillée dans son marbre.
  licence: Forme d'accession mobilière résultant de la création d'une chose nouvelle avec la matière d'autrui. Le maître de la matière l'emporte en payant le travail, sauf si celui-ci vaut beaucoup plus.
  articles: [civ 570, civ 571]
  related: [accession]
- headword: corpus
  kind: latin
  domain: property
  minLevel: 5
  plain: Côté concret de la possession, qui consiste à tenir, occuper ou utiliser la chose.
  licence: Élément matériel de la possession, fait d'actes de maîtrise semblables à ceux d'un propriétaire. Il peut être exercé par l'intermédiaire d'autrui, tel un locataire.
  contrasts: [animus]
  related: [possession]
- headword: animus
  kind: latin
  domain: property
  minLevel: 5
  plain: Volonté de se comporter comme le vrai maître d'une chose.
  licence: Élément intentionnel de la possession, consistant à vouloir agir pour son propre compte comme titulaire du droit. Présumé, il manque au détenteur précaire.
  articles: [civ 2256]
  variants: [animus domini]
  contrasts: [corpus]
  related: [possession]
- headword: impenses
  domain: property
  minLevel: 6
  plain: Frais faits pour conserver ou améliorer un bien qu'on doit ensuite rendre.
  licence: Dépenses faites sur une chose par celui qui doit la restituer. Nécessaires, elles sont remboursées ; utiles, elles le sont dans la limite de la plus-value ; d'agrément, elles ne le sont pas.
  articles: [civ 1352-5]
  related: [revendication]
- headword: construction sur le terrain d'autrui
  domain: property
  minLevel: 5
  plain: Bâtiment élevé entièrement sur un sol dont on n'est pas propriétaire.
  licence: Ouvrage édifié en entier par un tiers sur un fonds qui ne lui appartient pas. Le maître du sol l'acquiert contre indemnité, ou le fait démolir si le tiers était de mauvaise foi.
  articles: [civ 555]
  contrasts: [empiètement]
  related: [accession]
- headword: possession utile
  domain: property
  minLevel: 5
  plain: Fait de se conduire en maître d'un bien ouvertement, calmement et sans interruption, ce qui peut en rendre propriétaire.
  licence: Maîtrise de fait exempte de vices, donc continue, paisible, publique et sans ambiguïté. Elle seule permet d'acquérir par prescription.
  articles: [civ 2261]
  contrasts: [possession équivoque]
  related: [possession, prescription acquisitive]
- headword: possession équivoque
  domain: property
  minLevel: 6
  plain: Situation où l'on ne peut pas savoir si celui qui utilise un bien agit en propriétaire ou à un autre titre.
  licence: Maîtrise de fait viciée par l'ambiguïté d'actes qui ne révèlent pas clairement l'intention d'agir en propriétaire exclusif. Elle est fréquente entre indivisaires ou cohabitants.
  articles: [civ 2261]
  contrasts: [possession utile]
  related: [possession]
- headword: occupation
  domain: property
  minLevel: 5
  plain: Façon de devenir propriétaire d'un objet qui n'est à personne, simplement en le prenant.
  licence: Mode originaire d'acquisition d'un meuble sans maître, par son appréhension avec l'intention de se l'approprier. La chasse et la pêche en sont des applications.
  otherSenses: [{ domain: international, text: "Situation d'un territoire placé de fait sous l'autorité d'une armée étrangère, sans transfert de souveraineté." }]
  contrasts: [accession]
  related: [res nullius, res derelicta]
- headword: possesseur de bonne foi
  domain: property
  minLevel: 5
  plain: Personne qui se croit sincèrement propriétaire d'un bien qu'elle a entre les mains.
  licence: Celui qui tient une chose en maître en vertu d'un titre translatif dont il ignore les vices. Il conserve les fruits perçus tant que dure cette ignorance.
  articles: [civ 549, civ 550]
  related: [juste titre, possession]
- headword: épave
  domain: property
  minLevel: 5
  plain: Objet perdu dont le propriétaire est inconnu, mais qui lui appartient toujours.
  licence: Meuble égaré dont le maître, inconnu, n'a pas renoncé à sa propriété. Celui qui le trouve ne l'acquiert pas par simple occupation.
  contrasts: [res derelicta, trésor]
  related: [inventeur]
- headword: interversion de titre
  domain: property
  minLevel: 6
  plain: Changement par lequel celui qui gardait un bien pour un autre se met ouvertement à agir en propriétaire.
  licence: Transformation d'une détention précaire en possession véritable, par une cause venant d'un tiers ou par une contradiction opposée au propriétaire. La prescription peut alors commencer à courir.
  articles: [civ 2268]
  related: [détention précaire]
- headword: inventeur
  domain: property
  minLevel: 4
  plain: Nom que le droit donne à la personne qui découvre un trésor ou un objet perdu.
  licence: Celui qui met au jour un trésor ou trouve une épave. Il a droit à la moitié du trésor découvert par hasard dans le fonds d'autrui.
  otherSenses: [{ domain: business, text: "Personne physique qui a conçu une solution technique nouvelle, et à qui revient en principe le droit au brevet." }]
  articles: [civ 716]
  related: [trésor]
- headword: jonction des possessions
  domain: property
  minLevel: 6
  plain: Possibilité d'ajouter à ses propres années d'occupation celles de la personne dont on tient le bien.
  licence: Faculté d'additionner son temps de maîtrise d'un bien et celui de son auteur pour atteindre le délai de la prescription acquisitive.
  articles: [civ 2265]
  related: [prescription acquisitive]
- headword: juste titre
  domain: property
  minLevel: 6
  plain: Acte, comme une vente, qui aurait rendu propriétaire s'il avait été passé avec le vrai maître du bien.
  licence: Acte translatif qui aurait transféré la propriété s'il avait émané du véritable propriétaire. Joint à la bonne foi, il ramène à dix ans la prescription acquisitive immobilière.
  articles: [civ 2272]
  related: [acquisition a non domino, possesseur de bonne foi]
- headword: tradition
  domain: property
  minLevel: 5
  plain: Remise d'une chose de la main à la main, ou par un geste équivalent comme donner les clés.
  licence: Remise matérielle ou symbolique d'une chose. Inutile en principe au transfert de propriété, elle reste nécessaire à la formation des contrats réels et du don manuel.
  related: [don manuel, contrat réel, délivrance]
- headword: acte de simple tolérance
  domain: property
  minLevel: 6
  plain: Usage d'un terrain que le propriétaire laisse faire par gentillesse, et qui ne donne aucun droit.
  licence: Usage du bien d'autrui accompli avec la permission, même tacite et toujours révocable, du propriétaire. Il ne fonde ni possession ni prescription.
  articles: [civ 2262]
  related: [possession utile]
- headword: revendication
  domain: property
  minLevel: 5
  plain: Procès par lequel un propriétaire réclame son bien à celui qui l'a entre les mains.
  licence: Action réelle par laquelle une personne fait reconnaître sa propriété sur un bien pour en obtenir la restitution. Imprescriptible, elle se heurte toutefois à l'usucapion du défendeur.
  articles: [civ 2227]
  variants: [action en revendication]
  related: [pétitoire]
- headword: constitut possessoire
  domain: property
  minLevel: 7
  plain: Accord par lequel le vendeur garde la chose vendue, mais désormais pour le compte de l'acheteur.
  licence: Convention par laquelle l'aliénateur conserve la chose comme simple détenteur pour l'acquéreur. Celui-ci en obtient la possession sans remise matérielle.
  related: [tradition, détention précaire]
- headword: pétitoire
  domain: property
  minLevel: 6
  plain: Procès qui porte sur le droit lui-même, pour savoir à qui appartient vraiment un terrain.
  licence: Contentieux portant sur l'existence de la propriété ou d'un autre droit réel immobilier, par opposition à celui de la seule maîtrise de fait.
  contrasts: [possessoire]
  related: [revendication, action confessoire, action négatoire]
- headword: possessoire
  domain: property
  minLevel: 6
  plain: Protection de celui qui occupe paisiblement un terrain, sans chercher s'il en est le propriétaire.
  licence: Contentieux protégeant la maîtrise de fait d'un immeuble contre les troubles, sans égard au fond du droit. Depuis la suppression des actions spéciales en 2015, il passe par le référé.
  articles: [civ 2278]
  contrasts: [pétitoire]
  related: [possession]
- headword: servitude continue
  domain: property
  minLevel: 5
  plain: Charge sur un terrain qui s'exerce toute seule, sans que personne ait à agir, comme une vue.
  licence: Charge foncière dont l'exercice ne requiert pas le fait actuel de l'homme. Si elle est aussi apparente, elle peut s'acquérir par trente ans de possession.
  articles: [civ 688, civ 690]
  contrasts: [servitude discontinue]
  related: [servitude, servitude de vue]
- headword: servitude discontinue
  domain: property
  minLevel: 5
  plain: Charge sur un terrain qui ne s'exerce que si quelqu'un agit, comme passer ou puiser de l'eau.
  licence: Charge foncière dont l'exercice exige à chaque fois une intervention humaine. Elle ne peut s'acquérir par prescription, même immémoriale.
  articles: [civ 688, civ 691]
  contrasts: [servitude continue]
  related: [servitude, droit de passage]
- headword: servitude apparente
  domain: property
  minLevel: 5
  plain: Charge sur un terrain que l'on peut voir grâce à un aménagement, comme une fenêtre ou une porte.
  licence: Charge foncière révélée par des ouvrages extérieurs. Ce caractère est nécessaire à son acquisition par prescription ou par destination du père de famille.
  articles: [civ 689]
  related: [servitude, servitude continue]
- headword: servitude de vue
  domain: property
  minLevel: 5
  plain: Droit de garder une fenêtre donnant chez le voisin plus près que la distance normalement imposée.
  licence: Droit réel de maintenir une ouverture permettant de regarder chez le voisin en deçà des distances légales. Celles-ci sont de 1,90 mètre en regard droit et de 0,60 mètre en oblique.
  articles: [civ 678, civ 679]
  contrasts: [jour de souffrance]
  related: [servitude continue, servitude]
- headword: servitude non aedificandi
  domain: property
  minLevel: 6
  plain: Interdiction de construire sur un terrain, par exemple pour préserver le panorama du voisin.
  licence: Charge interdisant de bâtir sur tout ou partie d'un fonds. Continue mais non apparente, elle ne peut s'acquérir par prescription.
  articles: [civ 689]
  related: [servitude]
- headword: servitude d'écoulement des eaux
  domain: property
  minLevel: 6
  plain: Obligation pour un terrain situé plus bas de recevoir la pluie qui ruisselle naturellement d'en haut.
  licence: Charge naturelle obligeant le fonds inférieur à recevoir le ruissellement du fonds supérieur, lorsque l'homme n'y a pas contribué. L'un ne peut l'entraver, ni l'autre l'aggraver.
  articles: [civ 640]
  related: [égout des toits, servitude]
- headword: égout des toits
  domain: property
  minLevel: 6
  plain: Règle qui oblige à faire tomber la pluie de sa maison chez soi ou dans la rue, pas chez le voisin.
  licence: Déversement des eaux pluviales d'une couverture, que le propriétaire doit diriger sur son terrain ou sur la voie publique, et non sur le fonds voisin.
  articles: [civ 681]
  related: [servitude d'écoulement des eaux]
- headword: jour de souffrance
  domain: property
  minLevel: 6
  plain: Petite ouverture fixe dans un mur, qui laisse entrer la lumière sans permettre de regarder chez le voisin.
  licence: Ouverture à châssis fixe et grillagé, pratiquée à hauteur légale dans un mur privatif en limite de fonds, pour le seul éclairage. Elle ne fait acquérir aucune servitude.
  articles: [civ 676, civ 677]
  contrasts: [servitude de vue]
  related: [mitoyenneté]
- headword: destination du père de famille
  domain: property
  minLevel: 6
  plain: Naissance d'une charge entre deux terrains parce que leur ancien propriétaire unique les avait aménagés ainsi.
  licence: Mode d'établissement d'une servitude résultant d'un aménagement apparent créé par le propriétaire unique de deux fonds et maintenu lors de leur division.
  articles: [civ 692, civ 693]
  related: [servitude apparente]
- headword: action confessoire
  domain: property
  minLevel: 6
  plain: Procès pour faire reconnaître que l'on a un droit, comme un passage, sur le bien d'un autre.
  licence: Demande pétitoire tendant à faire reconnaître une servitude ou un usufruit sur la chose d'autrui. Son auteur doit prouver le droit qu'il invoque.
  contrasts: [action négatoire]
  related: [pétitoire]
- headword: action négatoire
  domain: property
  minLevel: 6
  plain: Procès d'un propriétaire pour faire dire que son voisin n'a aucun droit sur son terrain.
  licence: Demande pétitoire par laquelle un propriétaire fait juger que son bien est libre de la servitude ou de l'usufruit qu'un tiers prétend exercer.
  contrasts: [action confessoire]
  related: [pétitoire]
- headword: non-usage
  domain: property
  minLevel: 5
  plain: Fait de ne pas se servir d'un droit pendant si longtemps qu'on peut le perdre.
  licence: Défaut d'exercice d'un droit réel, qui éteint au bout de trente ans les servitudes et l'usufruit. La propriété, elle, ne se perd pas ainsi.
  articles: [civ 706, civ 617]
  related: [prescription extinctive]
- headword: grosses réparations
  domain: property
  minLevel: 5
  plain: Travaux importants qui touchent à la structure d'un bâtiment, comme refaire tout le toit.
  licence: Travaux intéressant la structure et la solidité d'un immeuble, tels ceux des murs porteurs, voûtes et couvertures entières. En cas d'usufruit, ils incombent en principe au nu-propriétaire.
  articles: [civ 605, civ 606]
  related: [nue-propriété]
- headword: titre de propriété
  domain: property
  minLevel: 3
  plain: Document, souvent rédigé par un notaire, qui montre comment un bien est devenu le nôtre.
  licence: Acte constatant l'acquisition d'un bien, tel qu'une vente, une donation ou un partage. En matière immobilière, il n'établit qu'une présomption, que le juge confronte aux autres preuves.
  related: [probatio diabolica, juste titre]
- headword: acquisition a non domino
  domain: property
  minLevel: 6
  plain: Fait d'acheter ou de recevoir un bien de quelqu'un à qui il n'appartenait pas.
  licence: Obtention d'un bien des mains d'une personne qui n'en était pas propriétaire. Elle peut être consolidée par la possession de bonne foi, la prescription ou l'apparence.
  related: ["en fait de meubles, la possession vaut titre", juste titre]
- headword: probatio diabolica
  kind: latin
  domain: property
  minLevel: 6
  plain: Démonstration impossible à fournir, comme remonter la liste de tous les anciens maîtres d'un terrain.
  licence: Preuve pratiquement impossible, telle celle de la propriété par la chaîne ininterrompue des transferts antérieurs. La prescription acquisitive permet d'y échapper.
  related: [titre de propriété, revendication]
- headword: valeur vénale
  domain: property
  minLevel: 5
  plain: Prix que l'on obtiendrait en vendant un bien dans des conditions normales.
  licence: Prix qu'un bien atteindrait sur le marché à une date donnée, compte tenu de son état. Elle sert notamment d'assiette aux droits de mutation.
  contrasts: [valeur locative cadastrale]
  related: [droits de mutation]
- headword: inaliénabilité
  domain: property
  minLevel: 5
  plain: Caractère d'un bien que l'on n'a le droit ni de vendre ni de donner.
  licence: Qualité d'un bien ou d'un droit qui ne peut être transmis à autrui, en vertu de la loi ou d'une stipulation. Elle caractérise notamment le domaine public.
  related: [clause d'inaliénabilité, insaisissabilité]
- headword: insaisissabilité
  domain: property
  minLevel: 5
  plain: Protection d'un bien que les créanciers n'ont pas le droit de prendre, comme le lit ou les vêtements.
  licence: Qualité d'un bien soustrait aux poursuites des créanciers. Elle couvre les objets nécessaires à la vie et, envers ses créanciers professionnels, la résidence principale de l'entrepreneur individuel.
  articles: [cpce L112-2, com L526-1]
  related: [saisie, inaliénabilité]
- headword: clause d'inaliénabilité
  domain: property
  minLevel: 5
  plain: Passage d'une donation ou d'un testament qui interdit pendant un temps de revendre le bien reçu.
  licence: Stipulation interdisant à l'acquéreur d'un bien d'en disposer. Dans une libéralité, elle doit être temporaire et justifiée par un intérêt sérieux et légitime.
  articles: [civ 900-1]
  related: [inaliénabilité]
