- headword: contrat de mariage
  domain: family
  minLevel: 4
  plain: Acte signé chez le notaire par de futurs époux pour choisir les règles applicables à leurs biens.
  licence: Convention notariée, antérieure à la célébration, par laquelle les futurs époux choisissent ou aménagent leur régime matrimonial. À défaut, la communauté légale s'applique.
  articles: [civ 1387, civ 1394, civ 1395]
  contrasts: [acte de mariage]
  related: [régime matrimonial]
- headword: régime primaire
  domain: family
  minLevel: 5
  plain: Règles de base sur l'argent et le logement, qui s'imposent à tous les couples mariés.
  licence: Statut patrimonial impératif commun à tous les époux, quel que soit leur contrat. Il combine solidarité du ménage, autonomie de chacun et mesures de crise.
  articles: [civ 226]
  related: [régime matrimonial, dette ménagère, logement de la famille]
- headword: contribution aux charges du mariage
  domain: family
  minLevel: 5
  plain: Participation de chaque époux, selon ses moyens, aux dépenses de la vie de famille.
  licence: Obligation des époux, l'un envers l'autre, de financer le train de vie du ménage. Sauf convention, chacun y participe à proportion de ses facultés, même sans état de besoin.
  articles: [civ 214]
  related: [régime primaire, dette ménagère, devoir de secours]
- headword: dette ménagère
  domain: family
  minLevel: 5
  plain: Dépense courante faite par un époux pour la famille, et que l'on peut réclamer aussi à l'autre.
  licence: Engagement pris par un époux pour l'entretien du foyer ou l'éducation des enfants, qui oblige l'autre solidairement. Les dépenses manifestement excessives échappent à cette solidarité.
  articles: [civ 220]
  related: [régime primaire, solidarité passive]
- headword: logement de la famille
  domain: family
  minLevel: 5
  plain: Habitation principale d'un couple marié, qu'un époux ne peut pas vendre sans l'accord de l'autre.
  licence: Résidence principale des époux, dont aucun ne peut disposer seul, même s'il en est l'unique propriétaire. L'acte passé sans le consentement de l'autre est annulable.
  articles: [civ 215]
  related: [régime primaire, cogestion]
- headword: acquêts
  domain: family
  minLevel: 5
  plain: Biens que les époux achètent pendant le mariage grâce à leur travail ou à leurs économies.
  licence: Biens obtenus à titre onéreux ou créés par les époux pendant le mariage, ensemble ou séparément. Ils forment l'actif de la communauté légale.
  articles: [civ 1401]
  contrasts: [biens propres]
  related: [biens communs, communauté légale]
- headword: biens propres
  domain: family
  minLevel: 5
  plain: Ce qui n'appartient qu'à un seul époux, comme ce qu'il avait avant le mariage ou a reçu en héritage.
  licence: Éléments du patrimoine d'un époux exclus de la communauté, en raison de leur origine antérieure ou gratuite ou de leur nature personnelle. Leurs revenus profitent toutefois à celle-ci.
  articles: [civ 1404, civ 1405]
  contrasts: [biens communs, acquêts]
  related: [remploi]
- headword: biens communs
  domain: family
  minLevel: 5
  plain: Ce qui appartient aux deux époux ensemble et sera partagé entre eux à la fin du mariage.
  licence: Éléments composant la masse qui appartient aux deux époux et se partage par moitié à la dissolution du régime. Les gains et salaires en font partie.
  articles: [civ 1401, civ 1475]
  contrasts: [biens propres]
  related: [acquêts, communauté légale]
- headword: présomption de communauté
  domain: family
  minLevel: 5
  plain: Règle selon laquelle un bien appartient aux deux époux tant qu'aucun ne prouve qu'il est à lui seul.
  licence: Règle réputant acquêt tout bien dont le caractère propre n'est pas établi. En cas de contestation, la preuve contraire se fait en principe par écrit.
  articles: [civ 1402]
  synonyms: [présomption d'acquêt]
  related: [acquêts, biens propres]
- headword: communauté universelle
  domain: family
  minLevel: 5
  plain: Choix d'époux qui mettent ensemble tous leurs biens, même ceux d'avant le mariage ou reçus en héritage.
  licence: Régime conventionnel réunissant en une seule masse tous les biens présents et à venir des époux, ainsi que leurs dettes. Les propres par nature en restent exclus, sauf clause contraire.
  articles: [civ 1526]
  contrasts: [communauté légale, régime de séparation de biens]
  related: [clause d'attribution intégrale]
- headword: récompense
  domain: family
  minLevel: 5
  plain: Somme à rembourser à la fin du mariage quand l'argent du couple a profité à un seul époux, ou l'inverse.
  licence: Indemnité réglée à la liquidation pour corriger un transfert de valeur entre la communauté et le patrimoine propre d'un époux. Elle s'inscrit dans un compte dont seul le solde est dû.
  articles: [civ 1433, civ 1437, civ 1469]
  contrasts: [créance entre époux]
  related: [profit subsistant]
- headword: créance entre époux
  domain: family
  minLevel: 6
  plain: Somme qu'un mari ou une femme doit à l'autre, qui l'a aidé avec son argent personnel.
  licence: Droit né d'un transfert de valeur entre les patrimoines personnels des conjoints, sans passer par une masse commune. Il est revalorisé selon le profit subsistant, sauf convention contraire.
  articles: [civ 1479, civ 1543]
  contrasts: [récompense]
  related: [profit subsistant]
- headword: profit subsistant
  domain: family
  minLevel: 6
  plain: Gain qui reste, le jour des comptes entre époux, grâce à une dépense faite autrefois sur un bien.
  licence: Avantage que conserve, au jour de la liquidation, le patrimoine ayant bénéficié de fonds d'une autre masse. Il forme le minimum de la récompense pour une acquisition, une conservation ou une amélioration.
  articles: [civ 1469]
  related: [récompense, dette de valeur]
- headword: remploi
  domain: family
  minLevel: 6
  plain: Achat fait par un époux avec l'argent d'un bien personnel vendu, pour que le nouveau bien reste à lui.
  licence: Acquisition d'un bien au moyen du prix d'un propre, qui lui transmet ce caractère. L'acte doit déclarer l'origine des deniers et leur affectation pour produire effet envers les tiers.
  articles: [civ 1434]
  related: [biens propres, subrogation réelle]
- headword: cogestion
  domain: family
  minLevel: 5
  plain: Règle qui exige l'accord des deux époux pour les décisions graves, comme vendre leur maison.
  licence: Mode d'administration soumettant au consentement des deux époux les actes graves sur les biens communs, tels une donation ou la vente d'un immeuble. L'acte passé seul est annulable.
  articles: [civ 1422, civ 1424, civ 1427]
  contrasts: [gestion concurrente]
  related: [biens communs]
- headword: gestion concurrente
  domain: family
  minLevel: 5
  plain: Règle qui permet à chaque époux de prendre seul les décisions ordinaires sur les biens du couple.
  licence: Principe selon lequel l'un ou l'autre époux peut indifféremment agir seul sur la masse commune. Les actes graves et ceux qui relèvent d'une profession séparée y font exception.
  articles: [civ 1421]
  contrasts: [cogestion]
  related: [biens communs]
- headword: participation aux acquêts
  domain: family
  minLevel: 6
  plain: Choix d'époux qui gardent leurs biens séparés pendant le mariage, puis partagent à la fin ce que chacun a gagné.
  licence: Régime matrimonial fonctionnant comme une séparation de biens, mais ouvrant à chaque époux, lors de la dissolution, un droit en valeur sur la moitié de l'enrichissement de l'autre.
  articles: [civ 1569]
  contrasts: [société d'acquêts]
  related: [créance de participation, régime matrimonial]
- headword: créance de participation
  domain: family
  minLevel: 6
  plain: Somme que l'époux qui s'est le plus enrichi doit à l'autre, dans un régime qui partage les gains à la fin.
  licence: Droit de l'époux le moins enrichi à la moitié de l'excédent d'acquêts nets de son conjoint. Il se calcule en comparant le patrimoine originaire et le patrimoine final de chacun.
  articles: [civ 1575]
  related: [participation aux acquêts]
- headword: société d'acquêts
  domain: family
  minLevel: 6
  plain: Petit ensemble de biens, comme la maison, que des époux aux patrimoines séparés décident de mettre en commun.
  licence: Masse commune limitée qu'une clause adjoint à un régime de séparation de biens. Elle obéit, sauf stipulation contraire, aux règles de la communauté.
  contrasts: [participation aux acquêts]
  related: [régime de séparation de biens]
- headword: préciput
  domain: family
  minLevel: 6
  plain: Droit pour le veuf ou la veuve de prendre certains biens du couple avant tout partage.
  licence: Avantage matrimonial autorisant le survivant à prélever sur la communauté, avant partage et sans contrepartie, un bien ou une somme. Il n'est pas regardé comme une donation.
  articles: [civ 1515, civ 1516]
  related: [avantage matrimonial]
- headword: avantage matrimonial
  domain: family
  minLevel: 6
  plain: Gain qu'un époux tire des règles choisies dans son contrat de mariage, sans que ce soit une donation.
  licence: Profit procuré à un époux par le jeu de son régime conventionnel. Il échappe aux règles des libéralités, sauf réduction à la demande d'enfants non communs.
  articles: [civ 1527]
  related: [préciput, clause d'attribution intégrale, action en retranchement]
- headword: clause d'attribution intégrale
  domain: family
  minLevel: 6
  plain: Passage d'un contrat de mariage qui laisse tous les biens du couple à celui qui survit.
  licence: Stipulation donnant la totalité de la communauté à l'époux survivant, à charge d'en payer toutes les dettes. Les enfants communs n'en profitent qu'au second décès.
  articles: [civ 1524]
  related: [communauté universelle, avantage matrimonial]
- headword: ameublissement
  domain: family
  minLevel: 7
  plain: Fait, pour un époux, de mettre en commun par contrat un immeuble qui serait resté à lui seul.
  licence: Clause du contrat de mariage faisant entrer en communauté un immeuble normalement propre. Son nom vient de l'époque où le régime légal rendait communs tous les meubles.
  related: [contrat de mariage, avantage matrimonial]
- headword: action en retranchement
  domain: family
  minLevel: 6
  plain: Recours des enfants d'une autre union contre un contrat de mariage trop favorable à leur beau-parent.
  licence: Demande par laquelle les enfants non issus des deux époux font réduire un avantage matrimonial excédant la quotité disponible spéciale. Elle s'ouvre au décès de leur auteur.
  articles: [civ 1527]
  related: [avantage matrimonial, action en réduction]
- headword: changement de régime matrimonial
  domain: family
  minLevel: 5
  plain: Décision d'époux de modifier, chez le notaire, les règles qui s'appliquent à leurs biens.
  licence: Modification notariée du statut patrimonial des époux en cours d'union, dans l'intérêt de la famille. L'homologation judiciaire n'est requise qu'en cas d'opposition, notamment d'un enfant majeur ou d'un créancier.
  articles: [civ 1397]
  related: [régime matrimonial, contrat de mariage]
- headword: indivision post-communautaire
  domain: family
  minLevel: 6
  plain: Situation des biens d'un couple entre la fin du mariage et le moment où ils sont partagés.
  licence: État de l'ancienne masse commune des époux entre la dissolution du régime et le partage. Celui qui jouit seul d'un bien doit en principe une indemnité d'occupation.
  articles: [civ 815-9]
  related: [indivision, partage]
- headword: recel de communauté
  domain: family
  minLevel: 6
  plain: Fait, pour un époux, de cacher un bien du couple afin de ne pas le partager.
  licence: Fraude d'un époux qui détourne un bien commun ou dissimule une dette pour rompre l'égalité du partage. Il perd sa part dans ce qu'il a diverti.
  articles: [civ 1477]
  contrasts: [recel successoral]
  related: [biens communs]
- headword: état liquidatif
  domain: family
  minLevel: 6
  plain: Document qui fait les comptes d'un divorce ou d'un héritage et calcule ce qui revient à chacun.
  licence: Acte établissant l'actif, le passif et les comptes d'une masse à partager, afin de chiffrer les droits de chacun. Il est le plus souvent dressé par un notaire.
  articles: [cpc 1368]
  related: [partage, convention de divorce]
- headword: dot
  domain: family
  minLevel: 4
  plain: Biens que des parents donnent à leur enfant, autrefois surtout à leur fille, à l'occasion de son mariage.
  licence: Biens donnés à un futur époux en vue de son établissement. Le mot désignait aussi les apports de la femme, inaliénables sous un régime supprimé en 1965.
  articles: [civ 1438]
  contrasts: [douaire]
  related: [paraphernal, donation]
- headword: douaire
  domain: family
  minLevel: 7
  plain: Droit qu'avait autrefois une veuve de vivre des revenus d'une partie des biens de son mari.
  licence: Gain de survie de l'ancien droit coutumier, donnant à la veuve la jouissance d'une fraction des biens propres du mari. Le Code civil ne l'a pas repris.
  contrasts: [dot]
  related: [conjoint survivant, usufruit]
- headword: paraphernal
  kind: adjective
  domain: family
  minLevel: 7
  plain: Se disait d'un bien qu'une femme mariée gardait en dehors de sa dot et gérait elle-même.
  licence: Se disait, sous le régime dotal, d'un bien de l'épouse non compris dans la dot. Elle en conservait l'administration et la jouissance.
  related: [dot]
- headword: pater is est quem nuptiae demonstrant
  kind: maxim
  domain: family
  minLevel: 5
  plain: Quand une femme mariée a un enfant, on considère que son mari en est le père.
  licence: Le père est celui que le mariage désigne. Cette formule du jurisconsulte Paul exprime une présomption aujourd'hui simple, que l'expertise biologique peut renverser en justice.
  articles: [civ 312]
  variants: [pater is est]
  contrasts: [mater semper certa est]
  related: [présomption de paternité]
- headword: mater semper certa est
  kind: maxim
  domain: family
  minLevel: 5
  plain: On sait toujours qui est la mère, puisque c'est la femme qui a mis l'enfant au monde.
  licence: La mère est toujours connue, car l'accouchement la désigne. Le droit français tempère l'adage en permettant à la femme d'accoucher dans le secret.
  articles: [civ 311-25]
  contrasts: [pater is est quem nuptiae demonstrant]
  related: [filiation, accouchement sous X]
- headword: consensus facit nuptias
  kind: maxim
  domain: family
  minLevel: 6
  plain: Ce qui fait un mariage, c'est le oui des deux époux, et non leur vie commune.
  licence: L'accord des volontés fait le mariage. Cette règle romaine, reprise par le droit canonique, fonde l'union sur le consentement et non sur sa consommation.
  articles: [civ 146]
  related: [mariage, intention matrimoniale]
- headword: adoptio naturam imitatur
  kind: maxim
  domain: family
  minLevel: 7
  plain: Une famille créée par un jugement doit ressembler à celle qu'aurait pu créer la naissance.
  licence: La filiation élective prend modèle sur la filiation par le sang. Cette règle romaine explique l'exigence d'un écart d'âge entre l'adoptant et l'adopté.
  related: [adoption]
- headword: nemo liberalis nisi liberatus
  kind: maxim
  domain: family
  minLevel: 7
  plain: Il faut avoir payé ses dettes avant de pouvoir faire des cadeaux.
  licence: Nul ne peut gratifier autrui s'il n'est quitte de ses dettes. Les créanciers de la succession sont donc payés avant les légataires.
  related: [legs, passif successoral]
- headword: paterna paternis, materna maternis
  kind: maxim
  domain: family
  minLevel: 7
  plain: Autrefois, les biens venus du père retournaient à sa famille, et ceux de la mère à la sienne.
  licence: Les biens du côté du père vont à ses parents, ceux de la mère aux siens. Cette dévolution coutumière selon l'origine des biens a été abandonnée par le Code civil.
  related: [fente, droit de retour légal]
- headword: semel heres, semper heres
  kind: maxim
  domain: family
  minLevel: 7
  plain: Celui qui a accepté un héritage ne peut plus revenir en arrière pour s'en défaire.
  licence: Qui a succédé une fois est successeur pour toujours. L'acceptation pure et simple est irrévocable, sauf à demander la décharge d'une dette légitimement ignorée et trop lourde.
  articles: [civ 786]
  related: [option successorale]
- headword: nulla est viventis hereditas
  kind: maxim
  domain: family
  minLevel: 7
  plain: Tant qu'une personne est en vie, ses proches n'ont aucun droit sur son futur héritage.
  licence: Il n'y a pas de succession d'une personne en vie. Avant le décès, l'héritier présomptif n'a qu'une espérance, dont il ne peut en principe disposer.
  articles: [civ 720, civ 722]
  related: [pacte sur succession future, héritier présomptif]
- headword: habilis ad nuptias, habilis ad pacta nuptialia
  kind: maxim
  domain: family
  minLevel: 7
  plain: Celui qui a le droit de se marier a aussi celui de signer un contrat de mariage.
  licence: Qui est capable de se marier l'est de régler son régime matrimonial. Le mineur le fait avec l'assistance de ceux dont le consentement est requis pour son union.
  articles: [civ 1398]
  related: [contrat de mariage]
- headword: nomina hereditaria ipso jure dividuntur
  kind: maxim
  domain: family
  minLevel: 7
  plain: Ce que le défunt devait et ce qu'on lui devait se répartit automatiquement entre ceux qui lui succèdent.
  licence: Les créances et dettes du défunt se fractionnent de plein droit. Chaque successeur ne poursuit et n'est poursuivi que pour sa part, sauf indivisibilité.
  articles: [civ 1309, civ 873]
  related: [passif successoral, obligation conjointe]
- headword: fructus augent hereditatem
  kind: maxim
  domain: family
  minLevel: 7
  plain: Les loyers et autres revenus des biens d'un défunt s'ajoutent à ce qui sera partagé.
  licence: Les revenus accroissent la succession. Ce que produisent les biens indivis profite à la masse, sous réserve du droit de chacun à sa part annuelle des bénéfices.
  articles: [civ 815-10]
  related: [indivision]
- headword: nemo pro parte testatus, pro parte intestatus decedere potest
  kind: maxim
  domain: family
  minLevel: 7
  plain: À Rome, un héritage suivait soit le testament, soit la loi, mais jamais les deux à la fois.
  licence: Nul ne peut mourir en partie avec testament et en partie sans. Le droit français ignore cette règle romaine et combine librement legs et dévolution légale.
  related: [ab intestat, testament]
- headword: heres sustinet personam defuncti
  kind: maxim
  domain: family
  minLevel: 7
  plain: Celui qui hérite prend la place du mort, pour ses droits comme pour ses dettes.
  licence: Le successeur continue la personne du mort. Cette fiction explique qu'il soit tenu des contrats et de tout le passif lorsqu'il accepte purement et simplement.
  related: [ultra vires successionis, héritier, le mort saisit le vif]
- headword: affinitas non parit affinitatem
  kind: maxim
  domain: family
  minLevel: 7
  plain: Un mariage ne crée aucun lien de droit entre les familles des deux époux.
  licence: L'alliance n'engendre pas l'alliance. Chaque époux devient l'allié des parents de l'autre, mais les deux familles restent juridiquement étrangères entre elles.
  related: [lien d'alliance]
- headword: ambulatoria est voluntas defuncti usque ad vitae supremum exitum
  kind: maxim
  domain: family
  minLevel: 7
  plain: On peut changer d'avis sur son testament jusqu'au dernier jour de sa vie.
  licence: La volonté du disposant reste changeante jusqu'à son dernier souffle. L'adage exprime la libre révocabilité du testament, à laquelle on ne peut renoncer.
  articles: [civ 895]
  contrasts: [donner et retenir ne vaut]
  related: [testament]
- headword: partus sequitur ventrem
  kind: maxim
  domain: family
  minLevel: 7
  plain: Selon une ancienne règle, l'enfant naissait libre ou esclave selon ce qu'était sa mère.
  licence: L'enfant suit la condition de sa mère. Issue du droit romain et reprise par le Code noir, la règle rendait l'esclavage héréditaire par les femmes.
  related: [esclavage, filiation]
- headword: tutor datur personae, non rei
  kind: maxim
  domain: family
  minLevel: 7
  plain: Celui qui protège un orphelin est nommé pour lui tout entier, et non pour une seule affaire.
  licence: Le protecteur est donné à l'individu, non à un bien. Le droit romain refusait ainsi qu'une tutelle soit limitée à une chose ou à une affaire déterminée.
  related: [tuteur, tutelle]
- headword: le mort saisit le vif
  kind: maxim
  domain: family
  minLevel: 6
  plain: Dès le décès, les héritiers prennent la suite du défunt sans avoir de démarche à faire.
  licence: L'héritier est investi de la succession à l'instant du décès, sans formalité. Forgé contre les prétentions seigneuriales, cet adage coutumier est à l'origine de la saisine.
  articles: [civ 724]
  related: [saisine héréditaire]
- headword: en mariage trompe qui peut
  kind: maxim
  domain: family
  minLevel: 5
  plain: Avoir embelli la vérité pour séduire ne suffit pas à faire annuler une union.
  licence: Le dol n'est pas une cause de nullité de l'union conjugale. Cet adage de Loysel laisse place à l'erreur sur les qualités essentielles de la personne.
  articles: [civ 180]
  related: [dol, mariage]
- headword: donner et retenir ne vaut
  kind: maxim
  domain: family
  minLevel: 5
  plain: On ne peut pas faire un cadeau tout en gardant le moyen de le reprendre à sa guise.
  licence: L'auteur d'une libéralité entre vifs ne peut se réserver le pouvoir de la reprendre. Cette irrévocabilité spéciale prohibe notamment les conditions dépendant de sa volonté.
  articles: [civ 894, civ 944]
  related: [donation]
- headword: aliments ne s'arréragent pas
  kind: maxim
  domain: family
  minLevel: 6
  plain: Celui qui n'a pas demandé d'aide à sa famille ne peut pas la réclamer ensuite pour le passé.
  licence: Les secours familiaux non réclamés ne sont pas dus pour le passé, le créancier étant présumé n'en avoir pas eu besoin. La règle épargne les pensions déjà fixées en justice.
  related: [obligation alimentaire, pension alimentaire]
