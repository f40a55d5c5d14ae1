- headword: responsabilité extracontractuelle
  domain: civil
  minLevel: 4
  plain: Obligation de réparer le tort causé à quelqu'un en dehors de tout accord passé avec lui.
  licence: Obligation de réparer un dommage qui ne résulte pas de l'inexécution d'une convention entre l'auteur et la victime. Elle naît du fait personnel, du fait des choses ou du fait d'autrui.
  articles: [civ 1240, civ 1242]
  synonyms: [responsabilité délictuelle]
  contrasts: [responsabilité contractuelle]
  related: [responsabilité civile]
- headword: victime
  domain: civil
  minLevel: 1
  plain: Personne à qui l'on a fait du mal, ou qui a subi un accident ou un vol.
  licence: Personne qui subit un dommage, notamment du fait d'une infraction. Elle peut en demander réparation au responsable, à son assureur ou parfois à un fonds d'indemnisation.
  related: [victime par ricochet, partie civile, préjudice]
- headword: victime par ricochet
  domain: civil
  minLevel: 5
  plain: Proche qui souffre ou perd des revenus parce qu'une autre personne a été blessée ou tuée.
  licence: Personne subissant un préjudice propre par contrecoup du dommage causé à une autre. La faute de la personne directement atteinte lui est opposable.
  synonyms: [victime indirecte]
  related: [victime, préjudice d'affection]
- headword: réparation
  domain: civil
  minLevel: 2
  plain: Ce que l'on doit faire ou payer pour compenser le tort causé à quelqu'un.
  licence: Rétablissement, aux frais du responsable, de l'équilibre rompu par un dommage. Elle s'opère en nature ou par équivalent monétaire.
  articles: [civ 1240]
  related: [réparation intégrale, réparation en nature, dommages et intérêts]
- headword: réparation en nature
  domain: civil
  minLevel: 5
  plain: Fait de remettre les choses en état, au lieu de verser de l'argent à la victime.
  licence: Mesure non pécuniaire destinée à effacer ou à réduire le dommage, telle la remise en état, le remplacement d'un bien ou la publication du jugement.
  contrasts: [dommages et intérêts]
  related: [réparation]
- headword: dommages et intérêts punitifs
  domain: civil
  minLevel: 5
  plain: Somme accordée à une victime en plus de ce qu'elle a perdu, pour châtier le fautif, surtout aux États-Unis.
  licence: Condamnation pécuniaire excédant le préjudice, allouée à la victime pour sanctionner et dissuader. Admise en common law, elle est étrangère au droit commun français.
  contrasts: [réparation intégrale]
  related: [faute lucrative, dommages et intérêts]
- headword: faute lucrative
  domain: civil
  minLevel: 6
  plain: Mauvaise action commise exprès parce qu'elle rapporte plus que ce qu'il faudra payer à la victime.
  licence: Manquement délibéré dont l'auteur attend un gain ou une économie supérieurs à l'indemnité encourue. Il révèle la faible force dissuasive de la seule réparation du préjudice.
  related: [faute, dommages et intérêts punitifs]
- headword: faute d'abstention
  domain: civil
  minLevel: 5
  plain: Tort de celui qui n'a rien fait alors qu'il aurait dû agir.
  licence: Manquement consistant à ne pas accomplir un acte qu'imposait la loi, la profession ou la prudence. Il engage la responsabilité même sans intention de nuire (Civ., Branly, 1951).
  synonyms: [faute par omission]
  related: [faute, négligence]
- headword: négligence
  domain: civil
  minLevel: 3
  plain: Manque d'attention ou de soin qui cause un dommage sans qu'on l'ait voulu.
  licence: Faute non intentionnelle consistant à omettre les précautions qu'aurait prises une personne raisonnable. Même légère, elle oblige à réparer tout le dommage.
  articles: [civ 1241]
  related: [faute, quasi-délit, imprudence]
- headword: quasi-délit
  domain: civil
  minLevel: 5
  plain: Acte qui cause un tort à autrui sans qu'on l'ait fait exprès, et qu'il faut pourtant réparer.
  licence: Fait illicite commis sans intention de causer le dommage, source d'une obligation extracontractuelle de réparer. L'indemnité est la même que pour une faute volontaire.
  articles: [civ 1241]
  contrasts: [quasi-contrat]
  related: [négligence, responsabilité extracontractuelle]
- headword: personne raisonnable
  domain: civil
  minLevel: 5
  plain: Modèle d'individu normalement prudent et attentif, auquel le juge compare une conduite pour savoir si elle est fautive.
  licence: Modèle abstrait de l'individu normalement prudent et diligent, placé dans les mêmes circonstances. Il a remplacé en 2014 la référence au bon père de famille.
  articles: [civ 1188, civ 1197]
  related: [in abstracto, standard juridique]
- headword: préjudice matériel
  domain: civil
  minLevel: 4
  plain: Tort qui touche les biens ou l'argent d'une personne, comme une voiture abîmée.
  licence: Atteinte au patrimoine, directement évaluable en argent. Elle comprend la perte subie et le gain manqué.
  contrasts: [préjudice moral]
  related: [préjudice, préjudice économique, damnum emergens]
- headword: préjudice économique
  domain: civil
  minLevel: 5
  plain: Perte de revenus, de clients ou de bénéfices causée par le fait d'autrui.
  licence: Atteinte patrimoniale liée à une activité productive ou aux revenus, telle une perte d'exploitation. Elle est dite pure lorsqu'elle ne découle d'aucune lésion d'une personne ou d'un bien.
  related: [préjudice matériel, lucrum cessans]
- headword: préjudice d'impréparation
  domain: civil
  minLevel: 6
  plain: Souffrance du patient frappé par une complication dont le médecin ne l'avait pas averti.
  licence: Dommage moral du patient qui, faute d'information sur un risque médical qui s'est réalisé, n'a pu anticiper ses conséquences. Il se distingue de la perte d'une chance de refuser l'acte.
  related: [consentement éclairé, préjudice moral]
- headword: préjudice d'agrément
  domain: civil
  minLevel: 5
  plain: Tort subi par une personne blessée qui ne peut plus pratiquer son sport ou son loisir habituel.
  licence: Poste extrapatrimonial réparant l'impossibilité ou la difficulté de poursuivre une activité sportive ou de loisir spécifique, régulièrement pratiquée avant le dommage.
  contrasts: [déficit fonctionnel permanent]
  related: [nomenclature Dintilhac]
- headword: préjudice esthétique
  domain: civil
  minLevel: 4
  plain: Tort subi par une personne dont l'apparence a été abîmée, par exemple par une cicatrice.
  licence: Poste extrapatrimonial réparant l'altération, temporaire ou permanente, de l'apparence physique. L'expert le cote habituellement sur une échelle de un à sept.
  contrasts: [préjudice d'agrément]
  related: [nomenclature Dintilhac, dommage corporel]
- headword: préjudice d'affection
  domain: civil
  minLevel: 5
  plain: Chagrin causé par la mort ou la souffrance d'un proche, et qui peut être indemnisé.
  licence: Douleur morale éprouvée par les proches du fait du décès ou des souffrances de la victime directe. Aucun lien de parenté n'est exigé si l'attachement est prouvé.
  related: [victime par ricochet, préjudice moral]
- headword: préjudice d'anxiété
  domain: civil
  minLevel: 5
  plain: Peur permanente de tomber gravement malade après avoir été exposé à un produit dangereux, comme l'amiante.
  licence: Trouble psychologique né de la connaissance d'un risque élevé de développer une pathologie grave. Reconnu en 2010 aux travailleurs de l'amiante, il a été étendu à d'autres substances nocives.
  related: [préjudice moral]
- headword: déficit fonctionnel permanent
  domain: civil
  minLevel: 6
  plain: Séquelles qu'une personne blessée gardera toute sa vie et qui la gênent au quotidien.
  licence: Poste extrapatrimonial réparant, après consolidation, la réduction définitive des capacités, les douleurs persistantes et la perte de qualité de vie. Il s'exprime par un taux.
  acronym: DFP
  contrasts: [incidence professionnelle]
  related: [consolidation du dommage, nomenclature Dintilhac]
- headword: incidence professionnelle
  domain: civil
  minLevel: 6
  plain: Conséquences d'une blessure sur la carrière, comme un travail plus pénible ou l'obligation de changer de métier.
  licence: Poste patrimonial réparant, au-delà des pertes de revenus, la dévalorisation sur le marché du travail, la pénibilité accrue ou l'abandon d'un métier.
  contrasts: [déficit fonctionnel permanent]
  related: [nomenclature Dintilhac]
- headword: nomenclature Dintilhac
  domain: civil
  minLevel: 6
  plain: Liste type des différents torts qu'une personne blessée et ses proches peuvent faire indemniser.
  licence: Classification des postes de préjudice corporel proposée en 2005 et suivie en pratique par les juges. Elle distingue victimes directes et indirectes, postes patrimoniaux et extrapatrimoniaux, temporaires et permanents.
  related: [dommage corporel]
- headword: consolidation du dommage
  domain: civil
  minLevel: 5
  plain: Moment où l'état d'une personne blessée n'évolue plus, ce qui permet de mesurer ses séquelles.
  licence: Stabilisation des lésions, à partir de laquelle les séquelles définitives peuvent être évaluées. Elle sépare préjudices temporaires et permanents et fait courir la prescription.
  articles: [civ 2226]
  related: [dommage corporel]
- headword: tiers payeur
  domain: civil
  minLevel: 6
  plain: Organisme, comme la Sécurité sociale, qui a versé de l'argent à un blessé et en demande le remboursement au responsable.
  licence: Organisme social, employeur ou assureur ayant servi des prestations à la victime d'un dommage corporel. Son recours subrogatoire contre le responsable s'exerce poste par poste.
  related: [dommage corporel, action récursoire]
- headword: action récursoire
  domain: civil
  minLevel: 5
  plain: Démarche de celui qui a indemnisé une victime et se retourne contre un autre responsable pour être remboursé.
  licence: Demande formée par celui qui a dû payer contre celui qui doit supporter tout ou partie de la charge finale. Entre coauteurs fautifs, la dette se répartit selon la gravité des fautes.
  related: [tiers payeur, subrogation]
- headword: équivalence des conditions
  domain: civil
  minLevel: 5
  plain: Idée que tous les événements sans lesquels un dommage ne serait pas arrivé en sont également la cause.
  licence: Théorie tenant pour cause juridique tout fait sans lequel le dommage ne se serait pas produit, sans hiérarchie entre eux. Elle est favorable aux victimes.
  contrasts: [causalité adéquate]
  related: [lien de causalité]
- headword: causalité adéquate
  domain: civil
  minLevel: 5
  plain: Idée que seul compte, parmi les origines d'un dommage, l'événement qui devait normalement le provoquer.
  licence: Théorie ne retenant, parmi les antécédents d'un dommage, que celui qui était propre à le produire selon le cours normal des choses.
  contrasts: [équivalence des conditions]
  related: [lien de causalité]
- headword: cause étrangère
  domain: civil
  minLevel: 5
  plain: Événement extérieur qu'une personne invoque pour montrer qu'un dommage ne vient pas d'elle.
  licence: Événement non imputable au défendeur, qu'il s'agisse d'un cas fortuit, du fait d'un tiers ou de celui de la victime. Il exonère totalement s'il présente les caractères de la force majeure.
  related: [force majeure, fait du tiers, faute de la victime]
- headword: fait du tiers
  domain: civil
  minLevel: 5
  plain: Intervention d'une autre personne que la victime et celui qu'elle accuse, qui a contribué au dommage.
  licence: Comportement d'une personne autre que les parties, ayant concouru au dommage. Sauf force majeure, il ne libère pas le défendeur envers la victime, mais lui ouvre un recours.
  contrasts: [faute de la victime]
  related: [cause étrangère]
- headword: faute de la victime
  domain: civil
  minLevel: 5
  plain: Imprudence de la personne qui a subi le dommage, et qui peut réduire ce qu'elle recevra.
  licence: Comportement répréhensible du demandeur ayant concouru à son propre dommage. Il réduit en principe l'indemnisation, et l'exclut s'il présente les caractères de la force majeure.
  contrasts: [fait du tiers]
  related: [cause étrangère, acceptation des risques]
- headword: acceptation des risques
  domain: civil
  minLevel: 5
  plain: Idée que celui qui choisit une activité dangereuse, comme un sport, ne peut pas se plaindre de ses dangers normaux.
  licence: Théorie limitant les droits de celui qui s'est sciemment exposé aux dangers normaux d'une activité. Depuis 2010, la jurisprudence refuse de l'opposer à la responsabilité du fait des choses.
  related: [volenti non fit injuria, faute de la victime]
- headword: théorie du risque
  domain: civil
  minLevel: 5
  plain: Idée que celui qui crée un danger ou en profite doit payer les dégâts, même sans avoir commis de faute.
  licence: Doctrine fondant la responsabilité sur le danger créé ou le profit retiré d'une activité, plutôt que sur la faute. Saleilles et Josserand l'ont développée face aux accidents du machinisme.
  related: [responsabilité sans faute, responsabilité pour risque, "ubi emolumentum, ibi onus"]
- headword: garde de la structure
  domain: civil
  minLevel: 6
  plain: Maîtrise de la façon dont un objet est fait, qui rend son fabricant responsable s'il explose tout seul.
  licence: Pouvoir de contrôle sur la constitution interne d'une chose dotée d'un dynamisme propre. Il fait répondre le fabricant ou le propriétaire des dommages dus à ses vices (Oxygène liquide, 1956).
  contrasts: [garde du comportement]
  related: [garde de la chose]
- headword: garde du comportement
  domain: civil
  minLevel: 6
  plain: Maîtrise de la façon dont un objet est utilisé, qui rend responsable celui qui s'en sert mal.
  licence: Pouvoir de contrôle sur l'utilisation d'une chose, qui fait répondre son détenteur des dommages dus à son maniement, à l'exclusion de ses vices internes.
  contrasts: [garde de la structure]
  related: [garde de la chose]
- headword: garde en commun
  domain: civil
  minLevel: 6
  plain: Situation où plusieurs personnes maîtrisent ensemble un objet, à égalité, et répondent toutes des dégâts qu'il cause.
  licence: Exercice par plusieurs personnes de pouvoirs identiques sur une chose, sans prépondérance de l'une d'elles. Elles sont tenues in solidum envers la victime extérieure au groupe.
  synonyms: [garde collective]
  related: [garde de la chose]
- headword: responsabilité du fait des animaux
  domain: civil
  minLevel: 4
  plain: Obligation pour le maître d'une bête de réparer les dégâts qu'elle cause, même si elle s'est échappée.
  licence: Obligation de plein droit, pour le propriétaire d'une bête ou celui qui s'en sert, de réparer le dommage qu'elle cause, fût-elle égarée ou échappée.
  articles: [civ 1243]
  related: [responsabilité du fait des choses]
- headword: ruine du bâtiment
  domain: civil
  minLevel: 5
  plain: Effondrement de tout ou partie d'une construction mal entretenue ou mal bâtie, dont le propriétaire doit réparer les conséquences.
  licence: Chute de tout ou partie d'un édifice, qui engage son propriétaire lorsqu'elle provient d'un défaut d'entretien ou d'un vice de construction.
  articles: [civ 1244]
  related: [responsabilité du fait des choses]
- headword: abus de fonctions
  domain: civil
  minLevel: 5
  plain: Acte d'un salarié si étranger à son travail que son employeur n'a pas à en répondre.
  licence: Fait du préposé qui agit hors du cadre de son emploi, sans autorisation et à des fins étrangères à ses attributions. Ces trois conditions cumulatives exonèrent le commettant.
  related: [responsabilité du commettant]
- headword: immunité du préposé
  domain: civil
  minLevel: 5
  plain: Protection du salarié qui n'a pas à payer lui-même les dégâts causés en faisant le travail demandé.
  licence: Règle mettant à l'abri de l'action des tiers le subordonné qui n'excède pas les limites de sa mission (Costedoat, 2000). Elle cède notamment devant une infraction intentionnelle (Cousin, 2001).
  related: [responsabilité du commettant]
- headword: produit défectueux
  domain: civil
  minLevel: 4
  plain: Objet ou médicament anormalement dangereux, dont le fabricant doit indemniser les victimes même sans faute.
  licence: Bien meuble n'offrant pas la sécurité à laquelle on peut légitimement s'attendre. Son fabricant répond de plein droit du dommage, qu'il soit ou non lié par contrat à la victime.
  articles: [civ 1245, civ 1245-3]
  related: [risque de développement, vice caché]
- headword: risque de développement
  domain: civil
  minLevel: 6
  plain: Danger d'un produit que la science ne permettait pas de découvrir au moment de sa mise en vente.
  licence: Défaut indécelable en l'état des connaissances scientifiques et techniques lors de la mise en circulation. Il exonère le producteur, sauf pour les éléments et produits du corps humain.
  articles: [civ 1245-10, civ 1245-11]
  related: [produit défectueux]
- headword: véhicule terrestre à moteur
  domain: civil
  minLevel: 5
  plain: Engin qui roule grâce à sa propre force, comme une voiture, un scooter ou un tracteur, et doit être assuré.
  licence: Engin circulant sur le sol, mû par une force mécanique et apte à transporter personnes ou choses. La loi Badinter s'y applique, hormis les trains et les tramways sur voie propre.
  acronym: VTM
  related: [accident de la circulation]
- headword: implication du véhicule
  domain: civil
  minLevel: 5
  plain: Fait qu'une voiture ait joué un rôle quelconque dans un accident, même sans l'avoir provoqué.
  licence: Intervention d'un engin motorisé, à quelque titre que ce soit, dans un accident de la circulation. Plus large que la causalité, elle est acquise en cas de contact.
  contrasts: [lien de causalité]
  related: [accident de la circulation]
- headword: responsabilité médicale
  domain: civil
  minLevel: 4
  plain: Obligation pour un soignant ou un hôpital d'indemniser le patient victime d'une faute dans les soins.
  licence: Obligation des professionnels et établissements de santé de réparer les dommages causés par leurs actes. Selon la loi du 4 mars 2002, elle suppose en principe une faute.
  related: [aléa thérapeutique, infection nosocomiale]
- headword: aléa thérapeutique
  domain: civil
  minLevel: 5
  plain: Complication qui survient lors d'un soin alors que personne n'a commis d'erreur.
  licence: Réalisation, sans faute du praticien, d'un risque inhérent à l'acte médical. Ses conséquences anormales et graves sont indemnisées par l'ONIAM au titre de la solidarité nationale.
  related: [responsabilité médicale]
- headword: infection nosocomiale
  domain: civil
  minLevel: 5
  plain: Maladie due à un microbe attrapé pendant un séjour à l'hôpital ou à la clinique.
  licence: Affection microbienne contractée lors d'une prise en charge, qui n'était ni présente ni en incubation à son début. L'établissement en répond sauf cause étrangère, les cas les plus graves relevant de la solidarité nationale.
  related: [responsabilité médicale]
- headword: non-cumul des responsabilités
  domain: civil
  minLevel: 5
  plain: Règle qui oblige la victime d'un contrat mal exécuté à agir selon les règles des contrats, sans pouvoir en choisir d'autres.
  licence: Principe interdisant au créancier d'une obligation contractuelle d'invoquer contre son débiteur les règles délictuelles, même plus favorables. Il s'agit en réalité d'un refus d'option.
  related: [responsabilité contractuelle, responsabilité extracontractuelle]
