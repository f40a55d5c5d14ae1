- headword: nemo auditur propriam turpitudinem allegans
  kind: maxim
  domain: contract
  minLevel: 5
  plain: Le juge n'écoute pas celui qui réclame quelque chose en s'appuyant sur sa propre conduite honteuse.
  licence: Nul n'est écouté s'il se prévaut de sa propre immoralité. L'adage laisse ouverte l'action en nullité, mais peut paralyser les restitutions après l'annulation d'un contrat immoral.
  variants: [nemo auditur]
  related: [in pari causa turpitudinis cessat repetitio, restitution]
- headword: in pari causa turpitudinis cessat repetitio
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Quand deux personnes sont aussi malhonnêtes l'une que l'autre, aucune ne récupère ce qu'elle a versé.
  licence: À immoralité égale, il n'y a pas de restitution. L'adage conduit à comparer l'indignité des parties au contrat annulé, la moins coupable pouvant seule réclamer.
  related: [nemo auditur propriam turpitudinem allegans, restitution]
- headword: plus cautionis in re est quam in persona
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Pour être sûr d'être payé, mieux vaut compter sur un bien que sur la promesse de quelqu'un.
  licence: Une chose offre plus de sécurité qu'une personne. Cette règle du Digeste exprime la supériorité traditionnellement prêtée aux sûretés réelles sur les sûretés personnelles.
  related: [sûreté réelle, sûreté personnelle]
- headword: quod ab initio vitiosum est non potest tractu temporis convalescere
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Un acte mal formé au départ ne devient pas bon simplement parce que le temps passe.
  licence: Ce qui est vicié dès l'origine ne guérit pas avec le temps. La validité s'apprécie à la formation de l'acte, même si l'action en nullité se prescrit.
  related: [nullité, confirmation]
- headword: res inter alios acta aliis neque nocere neque prodesse potest
  kind: maxim
  domain: contract
  minLevel: 5
  plain: Un accord ne crée ni charge ni avantage pour ceux qui n'y ont pas participé.
  licence: Ce qui est conclu entre les uns ne nuit ni ne profite aux autres. L'adage exprime l'effet relatif du contrat, qui reste néanmoins opposable aux tiers.
  articles: [civ 1199]
  variants: [res inter alios acta]
  related: [effet relatif, pacta tertiis nec nocent nec prosunt, alteri stipulari nemo potest]
- headword: res perit domino
  kind: maxim
  domain: contract
  minLevel: 5
  plain: Quand un objet est détruit par accident, la perte est pour son propriétaire, même s'il attendait la livraison.
  licence: La chose périt aux risques de son propriétaire. L'acheteur doit donc le prix malgré une perte fortuite avant livraison, sauf notamment s'il est consommateur.
  articles: [civ 1196]
  contrasts: [res perit debitori]
  related: [théorie des risques]
- headword: res perit debitori
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Celui qu'un accident empêche de fournir ce qu'il a promis ne peut pas demander à être payé.
  licence: Le risque pèse sur celui dont la prestation est devenue impossible. Libéré par la force majeure, il perd en même temps son droit à la contrepartie.
  articles: [civ 1218]
  contrasts: [res perit domino]
  related: [théorie des risques]
- headword: genera non pereunt
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Qui doit du blé ou de l'argent reste tenu même si son stock brûle, car il peut en retrouver.
  licence: Les choses de genre ne périssent pas. Tant qu'elles ne sont pas individualisées, leur destruction ne libère pas le débiteur, qui peut s'en procurer d'autres.
  related: [force majeure, chose de genre]
- headword: solus consensus obligat
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Il suffit de se mettre d'accord pour être engagé, sans avoir besoin d'un écrit.
  licence: L'accord des volontés suffit à obliger. La formule, héritée des canonistes, résume le principe selon lequel le contrat se forme sans aucune solennité.
  contrasts: [ex nudo pacto actio non nascitur]
  related: [consensualisme, contrat consensuel]
- headword: ex nudo pacto actio non nascitur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: À Rome, un simple accord conclu sans les formes requises ne permettait pas d'aller devant le juge.
  licence: D'un pacte nu ne naît aucune action. Cette règle du droit romain refusait la sanction judiciaire aux accords dépourvus de forme et étrangers aux contrats reconnus.
  contrasts: [solus consensus obligat]
  related: [formalisme]
- headword: contractus ex conventione legem accipiunt
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Les règles d'un accord sont d'abord celles que ses signataires ont choisies ensemble.
  licence: Les contrats tirent leur loi de l'accord des parties. Cette formule d'origine romaine annonce le principe selon lequel la convention tient lieu de loi à ses auteurs.
  articles: [civ 1103]
  related: [force obligatoire, pacta sunt servanda]
- headword: quod nullum est nullum producit effectum
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Un acte annulé est traité comme s'il n'avait jamais existé et ne laisse aucune conséquence.
  licence: Ce qui est nul ne produit aucun effet. L'adage fonde la rétroactivité de l'annulation et les restitutions ; le mariage putatif y fait exception.
  articles: [civ 1178]
  related: [nullité, restitution]
- headword: quae temporalia sunt ad agendum perpetua sunt ad excipiendum
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Même quand il est trop tard pour attaquer un contrat, on peut encore invoquer son défaut pour se défendre.
  licence: Ce qui est temporaire pour agir est perpétuel pour se défendre. La nullité peut être opposée après la prescription de l'action, si le contrat n'a reçu aucune exécution.
  articles: [civ 1185]
  variants: [quae temporalia]
  related: [exception de nullité]
- headword: impossibilium nulla obligatio est
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Personne ne peut être obligé de faire une chose que nul ne pourrait réaliser.
  licence: À l'impossible nul n'est tenu. La règle, due à Celse, exige une prestation réalisable lors de la conclusion et inspire la libération du débiteur par force majeure.
  articles: [civ 1163]
  related: [force majeure, casus a nullo praestantur]
- headword: vani timoris justa excusatio non est
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Une peur sans raison sérieuse ne permet pas d'échapper à ce que l'on a promis.
  licence: Une crainte vaine n'est pas une excuse légitime. La violence ne vicie le consentement que si elle fait redouter un mal considérable.
  articles: [civ 1140]
  related: [violence]
- headword: in obscuris minimum est sequendum
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Quand un engagement n'est pas clair, on choisit le sens qui oblige le moins.
  licence: Dans l'obscurité, il faut s'en tenir au moindre. Cette directive romaine d'interprétation se retrouve dans la règle qui fait profiter le débiteur du doute.
  articles: [civ 1190]
  related: [contrat de gré à gré]
- headword: dies interpellat pro homine
  kind: maxim
  domain: contract
  minLevel: 7
  plain: L'arrivée de la date prévue suffit à mettre en retard celui qui doit, sans aucun rappel.
  licence: Le terme interpelle à la place du créancier. Le droit français retient le principe inverse, sauf texte ou clause prévoyant que la seule exigibilité vaudra mise en demeure.
  articles: [civ 1344]
  related: [mise en demeure, échéance]
- headword: alteri stipulari nemo potest
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Selon une vieille règle romaine, on ne pouvait pas obtenir une promesse au profit de quelqu'un d'autre.
  licence: Nul ne peut se faire promettre une prestation pour un tiers. Cette prohibition romaine, érodée avec l'essor de l'assurance vie, est aujourd'hui renversée par le Code civil.
  articles: [civ 1205]
  related: [stipulation pour autrui, effet relatif]
- headword: nemo praecise cogi potest ad factum
  kind: maxim
  domain: contract
  minLevel: 6
  plain: On ne peut pas forcer physiquement quelqu'un à accomplir lui-même un travail, comme peindre un portrait.
  licence: Nul ne peut être directement contraint à un fait. Inspirateur de l'ancien article 1142, l'adage ne protège plus guère que le débiteur d'une prestation très personnelle.
  variants: [nemo praecise]
  related: [exécution forcée en nature, obligation de faire]
- headword: nemo contra se subrogasse censetur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Le créancier payé en partie par un tiers passe avant lui pour obtenir le reste.
  licence: Nul n'est censé avoir transmis ses droits à son propre détriment. Le créancier partiellement désintéressé est préféré, pour le solde, à celui qui l'a payé.
  articles: [civ 1346-3]
  related: [subrogation]
- headword: caveat emptor
  kind: maxim
  domain: contract
  minLevel: 6
  plain: À celui qui achète de bien vérifier la marchandise, car il ne pourra pas se plaindre ensuite.
  licence: Que l'acheteur prenne garde. Classique en common law, la maxime n'a qu'une portée réduite en France, où elle subsiste pour les vices apparents.
  articles: [civ 1642]
  related: [garantie des vices cachés]
- headword: actus interpretandus est potius ut valeat quam ut pereat
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Entre deux lectures d'un texte, il faut choisir celle qui lui permet de servir à quelque chose.
  licence: Un acte doit s'entendre dans le sens qui le fait valoir plutôt que périr. La clause ambiguë reçoit la signification qui lui donne un effet.
  articles: [civ 1191]
  related: [effet utile]
- headword: invito beneficium non datur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: On ne peut pas imposer un cadeau ou une faveur à quelqu'un qui n'en veut pas.
  licence: Un bienfait ne s'accorde pas à qui le refuse. La donation et la remise de dette exigent ainsi une acceptation, et le légataire peut renoncer.
  related: [donation, remise de dette]
- headword: utile per inutile non vitiatur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: La partie valable d'un acte n'est pas gâchée par celle qui ne l'est pas.
  licence: Ce qui est valable n'est pas corrompu par ce qui ne l'est pas. L'adage justifie de cantonner la nullité à la clause irrégulière non déterminante.
  articles: [civ 1184]
  related: [nullité partielle]
- headword: plus valet quod agitur quam quod simulate concipitur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Ce que l'on a vraiment voulu faire compte plus que ce que l'on a fait semblant de conclure.
  licence: L'acte réel l'emporte sur l'acte feint. Entre les parties, l'accord secret prévaut sur l'apparence, tandis que les tiers peuvent s'en tenir à celle-ci.
  articles: [civ 1201]
  related: [simulation, contre-lettre]
- headword: donatio non praesumitur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: On ne suppose pas qu'une personne a voulu faire un cadeau, il faut le prouver.
  licence: La libéralité ne se présume pas. Celui qui l'allègue doit établir l'intention de gratifier, sous réserve de la présomption dont profite le possesseur invoquant un don manuel.
  related: [intention libérale, donation]
- headword: quem de evictione tenet actio, eumdem agentem repellit exceptio
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Le vendeur, qui doit protéger son acheteur, ne peut pas lui-même chercher à lui reprendre le bien.
  licence: Qui doit garantie ne peut évincer. L'acquéreur repousse par une exception perpétuelle la revendication formée par son vendeur ou par les héritiers de celui-ci.
  articles: [civ 1628]
  related: [garantie d'éviction]
- headword: nemo potest venire contra factum proprium
  kind: maxim
  domain: contract
  minLevel: 7
  plain: On ne peut pas se contredire au détriment de celui qui s'est fié à notre attitude.
  licence: Nul ne peut aller contre son propre fait. Ce devoir de cohérence, rattaché à la bonne foi, protège l'attente légitime suscitée chez autrui.
  related: [bonne foi, estoppel, protestatio facto contraria non valet]
- headword: qui tacet consentire videtur
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Qui ne dit mot consent, un proverbe que le droit des contrats refuse normalement d'appliquer.
  licence: Celui qui se tait paraît approuver. Cette règle canonique est écartée en droit français des contrats, où le silence ne vaut acceptation que par exception.
  articles: [civ 1120]
  related: [acceptation]
- headword: dolo facit qui petit quod redditurus est
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Il est déloyal de réclamer une chose que l'on devra rendre aussitôt après.
  licence: Agit de mauvaise foi celui qui demande ce qu'il devra restituer. Cette règle romaine est invoquée pour justifier la compensation et éviter des paiements croisés.
  related: [compensation, mauvaise foi]
- headword: frangenti fidem non est fides servanda
  kind: maxim
  domain: contract
  minLevel: 7
  plain: On n'a pas à tenir sa parole envers celui qui a trahi la sienne.
  licence: La foi n'est pas due à qui rompt la sienne. Les canonistes en ont tiré les prémices de l'exception d'inexécution et de la résolution.
  related: [exception d'inexécution, résolution]
- headword: dolus non praesumitur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Celui qui dit avoir été trompé doit le prouver, car on ne suppose pas la malhonnêteté.
  licence: La tromperie ne se présume pas. Le demandeur en nullité doit établir les manœuvres et l'intention de leur auteur, ce qu'il peut faire par tout moyen.
  related: [dol, bonne foi]
- headword: novatio non praesumitur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: On ne suppose jamais qu'une nouvelle dette remplace l'ancienne, il faut l'avoir clairement voulu.
  licence: La substitution d'une obligation à une autre ne se présume pas. Un simple aménagement des délais ou du montant laisse subsister la dette et ses sûretés.
  articles: [civ 1330]
  related: [novation]
- headword: casus a nullo praestantur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Personne n'a à répondre d'un accident dû au seul hasard et impossible à éviter.
  licence: Nul ne répond des cas fortuits. Le débiteur est libéré, à moins d'avoir accepté ce risque ou d'avoir été auparavant mis en demeure.
  articles: [civ 1351]
  related: [force majeure, impossibilium nulla obligatio est]
- headword: qui facit per alium facit per se
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Faire faire une chose par quelqu'un d'autre revient à la faire soi-même.
  licence: Qui agit par autrui agit lui-même. D'origine canonique, l'adage fonde la représentation, qui fait naître les effets de l'acte dans le patrimoine du représenté.
  articles: [civ 1154]
  related: [représentation, mandat]
- headword: nemo rem suam emere potest
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Il est impossible d'acheter une chose dont on est déjà le propriétaire.
  licence: Nul ne peut acheter son propre bien. Le droit romain tenait une telle vente pour nulle, aucun transfert ne pouvant s'opérer au profit de l'acquéreur.
  related: [vente]
- headword: ratihabitio mandato aequiparatur
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Approuver après coup ce qu'un autre a fait pour soi revient à le lui avoir demandé.
  licence: L'approbation ultérieure équivaut à un pouvoir donné d'avance. Elle rend rétroactivement efficace l'acte du représentant sans pouvoir ou du gérant d'affaires.
  articles: [civ 1301-3]
  related: [ratification, gestion d'affaires]
- headword: minus solvit qui tardius solvit
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Payer en retard revient à payer moins, car le temps a lui aussi une valeur.
  licence: Qui paie plus tard paie moins. L'adage justifie que le seul retard ouvre droit à des intérêts, sans preuve d'une perte particulière.
  related: [intérêts moratoires]
- headword: falsa demonstratio non nocet
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Une description inexacte ne gâche pas un acte si l'on comprend bien de qui ou de quoi il parle.
  licence: Une désignation erronée ne nuit pas. Le contrat ou le testament produit effet dès lors que la chose ou la personne réellement visée reste identifiable.
  related: [erreur, testament]
- headword: privatorum conventio juri publico non derogat
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Des particuliers ne peuvent pas s'entendre pour écarter les règles faites dans l'intérêt de tous.
  licence: L'accord des particuliers ne peut écarter le droit impératif. Cette règle d'Ulpien est à l'origine de la limite que l'ordre public impose aux contrats.
  articles: [civ 6]
  related: [ordre public, liberté contractuelle]
- headword: errantis nulla voluntas est
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Celui qui dit oui en se trompant n'a pas vraiment voulu ce qu'il a accepté.
  licence: Qui se trompe ne consent pas. Le droit moderne nuance cette règle romaine, puisque seule une méprise déterminante et excusable permet l'annulation.
  related: [erreur, vice du consentement]
- headword: coacta voluntas tamen voluntas est
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Même donné sous la menace, un accord existe, et il faut donc demander son annulation.
  licence: Un consentement contraint reste un consentement. L'adage explique que la violence morale rende l'acte seulement annulable, à la demande de la victime, et non inexistant.
  related: [violence, nullité relative]
- headword: fur semper in mora est
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Le voleur est toujours en retard pour rendre, et doit donc payer même si l'objet disparaît par accident.
  licence: Le voleur est toujours en demeure. Tenu de restituer sans interpellation, il supporte la perte même fortuite de la chose et en doit la valeur.
  related: [mise en demeure, restitution]
- headword: nemo locupletari potest aliena jactura
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Personne ne doit devenir plus riche, sans raison valable, grâce à la perte d'un autre.
  licence: Nul ne peut s'enrichir aux dépens d'autrui. Ce précepte d'équité inspire l'action de in rem verso, admise par l'arrêt Boudier de 1892 puis codifiée.
  articles: [civ 1303]
  related: [enrichissement injustifié]
- headword: minor restituitur non tamquam minor sed tamquam laesus
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Un enfant fait annuler un achat courant parce qu'il y a perdu, et non à cause de son seul âge.
  licence: Le mineur est rétabli dans ses droits parce qu'il est lésé, non en raison de son âge. Ses actes courants ne sont annulables que s'ils lui sont désavantageux.
  articles: [civ 1149]
  related: [lésion, mineur]
- headword: emptio tollit locatum
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Selon une ancienne règle, celui qui achetait un bien pouvait en chasser le locataire.
  licence: La vente rompt le louage. Le Code civil a renversé cette solution romaine, en imposant à l'acquéreur le bail authentique ou ayant date certaine.
  articles: [civ 1743]
  related: [bail]
- headword: protestatio facto contraria non valet
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Dire que l'on refuse ne sert à rien quand on agit exactement comme si l'on acceptait.
  licence: Une réserve démentie par les actes est sans valeur. Celui dont le comportement implique nécessairement un consentement ne peut en écarter les effets par une simple déclaration.
  related: [acceptation, nemo potest venire contra factum proprium]
- headword: qui suum recipit licet a non debitore non tenetur restituere
  kind: maxim
  domain: contract
  minLevel: 7
  plain: Celui qui reçoit ce qu'on lui devait peut le garder, même si un autre que son débiteur a payé.
  licence: Qui reçoit son dû, même d'un autre que l'obligé, n'a pas à le rendre. Le droit français réserve le cas du tiers ayant payé par erreur ou sous la contrainte.
  articles: [civ 1302-2]
  related: [paiement de l'indu, accipiens]
- headword: intuitu personae
  kind: latin
  domain: contract
  minLevel: 5
  plain: Se dit d'un accord passé avec quelqu'un parce que c'est lui, pour son talent ou la confiance qu'il inspire.
  licence: En considération de l'identité ou des qualités du cocontractant. Un tel contrat est annulable pour erreur sur la personne et prend normalement fin à son décès.
  articles: [civ 1134]
  related: [mandat, erreur]
- headword: solvens
  kind: latin
  domain: contract
  minLevel: 5
  plain: Personne qui effectue un paiement, qu'elle doive elle-même la somme ou non.
  licence: Celui qui paie, qu'il soit le débiteur ou un tiers. S'il a versé ce qui n'était pas dû, il peut en demander la restitution.
  contrasts: [accipiens]
  related: [paiement, débiteur]
- headword: accipiens
  kind: latin
  domain: contract
  minLevel: 5
  plain: Personne qui reçoit un paiement, qu'elle y ait vraiment droit ou non.
  licence: Celui qui reçoit le paiement, qu'il soit ou non créancier. S'il a perçu l'indu de mauvaise foi, il doit aussi les intérêts depuis le versement.
  articles: [civ 1352-7]
  contrasts: [solvens]
  related: [paiement, créancier]
- headword: mutuus dissensus
  kind: latin
  domain: contract
  minLevel: 6
  plain: Décision prise ensemble par les signataires de mettre fin au contrat qui les liait.
  licence: Révocation d'un contrat par l'accord de toutes les parties. Ce que les volontés ont fait, elles peuvent le défaire, même tacitement, sans nuire aux tiers.
  articles: [civ 1193]
  contrasts: [résolution unilatérale]
  related: [résiliation]
- headword: quérable
  kind: adjective
  domain: contract
  minLevel: 6
  plain: Se dit d'une dette dont il faut aller chercher le paiement chez celui qui la doit.
  licence: Se dit d'une dette payable au domicile du débiteur. Telle est la règle supplétive, sauf pour les sommes d'argent, devenues portables en 2016.
  articles: [civ 1342-6, civ 1343-4]
  related: [paiement]
- headword: ad validitatem
  kind: latin
  domain: contract
  minLevel: 5
  plain: Se dit d'une formalité sans laquelle un acte ne vaut rien et peut être annulé.
  licence: Se dit d'une forme exigée à peine de nullité de l'acte. Tel est l'acte notarié pour le contrat de mariage ou l'hypothèque conventionnelle.
  synonyms: [ad solemnitatem]
  contrasts: [ad probationem]
  related: [contrat solennel]
- headword: ad probationem
  kind: latin
  domain: contract
  minLevel: 5
  plain: Se dit d'un écrit demandé seulement pour démontrer qu'un accord existe, et non pour le rendre valable.
  licence: Se dit d'une forme requise seulement pour établir l'acte en justice. Son absence laisse le contrat valable, et l'aveu judiciaire peut notamment y suppléer.
  articles: [civ 1359, civ 1361]
  contrasts: [ad validitatem]
  related: [preuve]
- headword: penitus extranei
  kind: latin
  domain: contract
  minLevel: 6
  plain: Personnes totalement extérieures à un contrat, sans aucun lien avec ceux qui l'ont signé.
  licence: Tiers absolus, qui ne sont ni ayants cause ni créanciers des parties. Le contrat ne les oblige pas, mais ils doivent respecter la situation qu'il crée.
  articles: [civ 1200]
  related: [effet relatif, tiers]
- headword: dolus bonus
  kind: latin
  domain: contract
  minLevel: 6
  plain: Exagération habituelle d'un vendeur qui vante sa marchandise, et que le droit tolère.
  licence: Vantardise commerciale admise par l'usage, qui ne saurait abuser une personne normalement attentive. Elle ne vicie pas le consentement et n'ouvre aucune sanction.
  related: [dol]
- headword: culpa lata dolo aequiparatur
  kind: maxim
  domain: contract
  minLevel: 6
  plain: Une négligence énorme est traitée aussi sévèrement qu'un manquement commis exprès.
  licence: La faute lourde est assimilée au dol. Comme l'inexécution délibérée, elle prive le débiteur des clauses limitatives et l'oblige à réparer le dommage imprévisible.
  articles: [civ 1231-3]
  related: [faute lourde, faute dolosive]
