- headword: famille
  domain: family
  minLevel: 1
  plain: Groupe formé par les parents, les enfants et leurs proches, comme les grands-parents ou les cousins.
  licence: Groupe de personnes unies par la filiation, l'alliance ou la vie de couple. Le Code civil en règle les rapports sans en donner de définition.
  related: [parenté, lien d'alliance]
- headword: parenté
  domain: family
  minLevel: 3
  plain: Lien entre des personnes qui descendent l'une de l'autre ou qui ont un même ancêtre.
  licence: Lien de droit unissant, par une ou plusieurs filiations, des personnes issues l'une de l'autre ou d'un auteur commun. Il se mesure en lignes et en degrés.
  articles: [civ 741]
  contrasts: [lien d'alliance]
  related: [filiation, degré de parenté]
- headword: lien d'alliance
  domain: family
  minLevel: 5
  plain: Relation que le mariage crée entre un époux et la famille de l'autre, sa belle-famille.
  licence: Rapport de droit né du mariage entre chaque époux et les parents de l'autre. Il fonde des empêchements et une obligation alimentaire, mais aucune vocation successorale.
  articles: [civ 161, civ 206]
  contrasts: [parenté]
  related: [mariage]
- headword: degré de parenté
  domain: family
  minLevel: 5
  plain: Mesure de la distance entre deux membres d'une famille, comptée en générations.
  licence: Intervalle d'une génération servant à mesurer la proximité familiale. En ligne collatérale, on remonte à l'auteur commun puis on redescend, si bien que deux frères sont au deuxième.
  articles: [civ 741, civ 743]
  related: [parenté, ordre des héritiers]
- headword: descendant
  domain: family
  minLevel: 3
  plain: Personne née d'une autre, directement ou non, comme son enfant ou son petit-enfant.
  licence: Parent en ligne directe appartenant à une génération postérieure. Il relève du premier ordre des héritiers et bénéficie de la réserve lorsqu'il vient à la succession.
  articles: [civ 734]
  contrasts: [ascendant, collatéral]
  related: [ligne directe]
- headword: ascendant
  domain: family
  minLevel: 3
  plain: Personne dont on est issu, comme son père, sa mère ou ses grands-parents.
  licence: Parent en ligne directe appartenant à une génération antérieure. Créancier d'aliments s'il est dans le besoin, il n'est plus héritier réservataire depuis la réforme de 2006.
  articles: [civ 205]
  contrasts: [descendant, collatéral]
  related: [ligne directe]
- headword: collatéral
  domain: family
  minLevel: 5
  plain: Membre de la famille qui partage un ancêtre avec soi sans être un aïeul ni un descendant, comme un cousin.
  licence: Parent avec lequel on partage un auteur commun, sans que l'un descende de l'autre. Il ne succède en principe pas au-delà du sixième degré.
  articles: [civ 742, civ 745]
  contrasts: [ascendant, descendant]
  related: [collatéral privilégié, parenté]
- headword: ligne directe
  domain: family
  minLevel: 5
  plain: Suite des personnes nées les unes des autres, des grands-parents aux parents puis aux enfants.
  licence: Série des générations entre personnes qui descendent l'une de l'autre. Le mariage y est prohibé à tous les degrés, et l'obligation alimentaire y est réciproque.
  articles: [civ 742]
  related: [ascendant, descendant]
- headword: germain
  kind: adjective
  domain: family
  minLevel: 5
  plain: Se dit de frères et sœurs qui ont à la fois le même père et la même mère.
  licence: Se dit des frères et sœurs ayant leurs deux parents en commun. Appliqué aux cousins, le mot désigne ceux qui sont issus de frères ou de sœurs.
  contrasts: [consanguin, utérin]
  related: [collatéral]
- headword: consanguin
  kind: adjective
  domain: family
  minLevel: 5
  plain: Se dit de demi-frères ou de demi-sœurs qui ont le même père, mais pas la même mère.
  licence: Se dit des frères et sœurs qui ne sont unis que par leur père. Depuis la réforme de 2001, ils héritent les uns des autres comme des germains.
  contrasts: [utérin, germain]
  related: [collatéral]
- headword: utérin
  kind: adjective
  domain: family
  minLevel: 5
  plain: Se dit de demi-frères ou de demi-sœurs nés de la même mère, mais de pères différents.
  licence: Se dit des frères et sœurs dont la mère est le seul parent commun. Cette qualité ne réduit plus leur part dans la succession de l'un d'eux.
  contrasts: [consanguin, germain]
  related: [collatéral]
- headword: conjoint
  domain: family
  minLevel: 3
  plain: Personne avec qui l'on est marié, c'est-à-dire son mari ou sa femme.
  licence: Chacun des époux par rapport à l'autre. En droit civil, le mot ne s'applique ni au partenaire de pacs ni au concubin.
  related: [mariage, conjoint survivant]
- headword: fiançailles
  domain: family
  minLevel: 3
  plain: Promesse que se font deux personnes de se marier, et qui ne les y oblige pas.
  licence: Promesse réciproque de mariage, dépourvue de force obligatoire. Sa rupture est libre, mais des circonstances fautives peuvent engager la responsabilité extracontractuelle de son auteur.
  related: [mariage]
- headword: publication des bans
  domain: family
  minLevel: 4
  plain: Affichage à la mairie de l'annonce d'un mariage, quelques jours avant la cérémonie.
  licence: Annonce d'un projet de mariage par affichage en mairie pendant dix jours. Elle permet la révélation des empêchements et l'exercice des oppositions.
  articles: [civ 63, civ 64]
  related: [opposition à mariage]
- headword: acte de mariage
  domain: family
  minLevel: 3
  plain: Document rédigé à la mairie qui prouve que deux personnes sont devenues époux.
  licence: Écrit authentique dressé par l'officier de l'état civil aussitôt après la célébration d'une union. Il en constitue le mode de preuve normal.
  articles: [civ 76, civ 194]
  contrasts: [contrat de mariage]
  related: [officier de l'état civil]
- headword: officier de l'état civil
  domain: family
  minLevel: 4
  plain: Maire ou adjoint, lorsqu'il célèbre les mariages et enregistre les naissances et les décès.
  licence: Autorité chargée de dresser et conserver les actes de naissance, de mariage et de décès. Le maire et ses adjoints exercent cette fonction sous le contrôle du procureur.
  articles: [civ 34-1]
  related: [acte de mariage, état civil]
- headword: empêchement à mariage
  domain: family
  minLevel: 5
  plain: Raison pour laquelle la loi interdit à deux personnes de s'épouser, par exemple parce qu'elles sont frère et sœur.
  licence: Obstacle légal à la célébration d'une union, tenant notamment à la parenté, à l'alliance ou à un lien antérieur non dissous. Certains peuvent être levés par dispense.
  articles: [civ 147, civ 161, civ 164]
  related: [bigamie, opposition à mariage]
- headword: opposition à mariage
  domain: family
  minLevel: 5
  plain: Démarche officielle d'un proche ou du procureur pour empêcher le maire de célébrer une union.
  licence: Acte par lequel une personne habilitée ou le ministère public fait défense de célébrer une union, pour un motif légal. Les futurs époux peuvent en demander la mainlevée.
  articles: [civ 172, civ 173, civ 175-1]
  related: [empêchement à mariage]
- headword: mariage putatif
  domain: family
  minLevel: 5
  plain: Union annulée qui garde ses effets passés pour l'époux qui la croyait valable.
  licence: Union nulle dont les effets passés sont maintenus en faveur de l'époux de bonne foi. Ils le sont toujours à l'égard des enfants.
  articles: [civ 201, civ 202]
  related: [nullité, bonne foi]
- headword: mariage posthume
  domain: family
  minLevel: 5
  plain: Union célébrée, de façon exceptionnelle, avec une personne morte avant d'avoir pu dire oui.
  licence: Union autorisée pour motifs graves par le président de la République après le décès d'un futur époux dont le consentement est établi. Elle n'ouvre aucun droit de succession légale.
  articles: [civ 171]
  related: [mariage]
- headword: mariage forcé
  domain: family
  minLevel: 3
  plain: Union imposée à une personne qui n'en veut pas, souvent sous la pression de sa famille.
  licence: Union conclue sous une contrainte physique ou morale, y compris la crainte révérencielle. L'époux contraint ou le ministère public peut en demander l'annulation pendant cinq ans.
  articles: [civ 180, civ 181]
  contrasts: [mariage blanc]
  related: [ordonnance de protection]
- headword: mariage blanc
  domain: family
  minLevel: 4
  plain: Union conclue sans vouloir vivre en couple, seulement pour obtenir un avantage comme des papiers.
  licence: Union simulée, contractée exclusivement en vue d'un résultat étranger à la vie conjugale. Elle est frappée de nullité absolue pour défaut de consentement.
  articles: [civ 146]
  contrasts: [mariage forcé]
  related: [intention matrimoniale]
- headword: intention matrimoniale
  domain: family
  minLevel: 5
  plain: Volonté sincère de vivre comme des époux, sans laquelle l'union peut être annulée.
  licence: Volonté réelle d'adhérer au statut d'époux et d'en assumer les devoirs. Son absence, appréciée au jour de la célébration, équivaut à un défaut de consentement.
  articles: [civ 146]
  related: [mariage blanc]
- headword: bigamie
  domain: family
  minLevel: 4
  plain: Fait d'épouser quelqu'un alors que l'on est encore marié avec une autre personne.
  licence: Situation de celui qui contracte un mariage avant la dissolution du précédent. Elle entraîne la nullité absolue de la seconde union et constitue un délit.
  articles: [civ 147, pen 433-20]
  contrasts: [adultère]
  related: [empêchement à mariage]
- headword: délai de viduité
  domain: family
  minLevel: 6
  plain: Temps qu'une femme devait autrefois laisser passer avant de se remarier, après un veuvage ou un divorce.
  licence: Attente de trois cents jours autrefois imposée à la femme avant un remariage, pour éviter un conflit de paternités. La loi du 26 mai 2004 l'a supprimée.
  related: [présomption de paternité]
- headword: devoir de fidélité
  domain: family
  minLevel: 4
  plain: Obligation pour chaque époux de ne pas avoir de relation amoureuse avec quelqu'un d'autre.
  licence: Obligation réciproque des époux de s'abstenir de toute relation intime avec un tiers. Elle dure jusqu'à la dissolution du mariage, et sa violation peut fonder un divorce pour faute.
  articles: [civ 212]
  related: [adultère]
- headword: adultère
  domain: family
  minLevel: 4
  plain: Fait, pour une personne mariée, de tromper son époux avec quelqu'un d'autre.
  licence: Relation intime d'une personne mariée avec un tiers. Depuis 1975, elle n'est plus ni un délit ni une cause automatique de divorce, mais reste une faute possible.
  related: [devoir de fidélité, divorce pour faute]
- headword: devoir conjugal
  domain: family
  minLevel: 5
  isRestricted: true
  plain: Ancienne idée, aujourd'hui rejetée, selon laquelle des époux seraient obligés d'avoir des relations sexuelles.
  licence: Obligation d'entretenir des relations sexuelles que la jurisprudence déduisait autrefois du mariage. En 2025, la Cour européenne des droits de l'homme a condamné la France pour un divorce fondé sur leur refus.
  related: [communauté de vie, divorce pour faute]
- headword: devoir d'assistance
  domain: family
  minLevel: 5
  plain: Obligation pour les époux de se soutenir et de prendre soin l'un de l'autre dans les épreuves.
  licence: Obligation personnelle des époux de s'apporter soins et soutien moral, notamment dans la maladie. Son inexécution peut constituer une faute, cause de divorce.
  articles: [civ 212]
  contrasts: [devoir de secours]
  related: [mariage]
- headword: devoir de secours
  domain: family
  minLevel: 5
  plain: Obligation de donner de quoi vivre à son époux dans le besoin, même pendant une séparation.
  licence: Forme que prend l'obligation alimentaire entre époux. Elle se traduit par une pension pendant l'instance en divorce ou la séparation de corps, et cesse avec le divorce.
  articles: [civ 212, civ 270]
  contrasts: [devoir d'assistance, prestation compensatoire]
  related: [obligation alimentaire]
- headword: communauté de vie
  domain: family
  minLevel: 5
  plain: Fait, pour des époux, de partager leur existence, ce à quoi ils s'engagent en se mariant.
  licence: Devoir mutuel des époux de partager leur existence, matériellement et affectivement. Il n'interdit pas d'avoir des domiciles distincts, notamment pour des raisons professionnelles.
  articles: [civ 215, civ 108]
  contrasts: [séparation de fait]
  related: [mariage]
- headword: puissance maritale
  domain: family
  minLevel: 5
  plain: Pouvoir que la loi donnait autrefois à l'homme sur son épouse, qui lui devait obéissance.
  licence: Autorité que le code de 1804 conférait à l'époux sur la personne de sa femme, frappée d'incapacité. Sa suppression en 1938 a ouvert la marche vers l'égalité.
  contrasts: [puissance paternelle]
  related: [mariage]
- headword: puissance paternelle
  domain: family
  minLevel: 5
  plain: Pouvoir que le père exerçait autrefois seul sur ses enfants, sans le partager avec la mère.
  licence: Ensemble des droits sur l'enfant mineur que le père exerçait seul durant le mariage. La loi du 4 juin 1970 lui a substitué l'autorité parentale.
  contrasts: [puissance maritale]
  related: [autorité parentale]
- headword: divorce accepté
  domain: family
  minLevel: 5
  plain: Fin du mariage où les époux sont d'accord pour se quitter, mais laissent le juge régler les conséquences.
  licence: Dissolution judiciaire du mariage fondée sur l'accord des époux quant au seul principe de la rupture, sans examen de ses causes. Cet accord ne peut être rétracté.
  articles: [civ 233]
  contrasts: [divorce par consentement mutuel, divorce pour faute]
  related: [divorce]
- headword: divorce pour altération définitive du lien conjugal
  domain: family
  minLevel: 5
  plain: Fin du mariage qu'un époux peut obtenir seul, après au moins un an de vie séparée.
  licence: Dissolution du mariage fondée sur la cessation de la communauté de vie depuis un an. Elle peut être imposée à l'autre époux, sans preuve d'aucune faute.
  articles: [civ 237, civ 238]
  contrasts: [divorce pour faute]
  related: [divorce, séparation de fait]
- headword: convention de divorce
  domain: family
  minLevel: 5
  plain: Document où des époux qui se quittent à l'amiable règlent tout, des biens à la garde des enfants.
  licence: Acte par lequel les époux règlent l'ensemble des effets de leur rupture par consentement mutuel. Il comprend l'état liquidatif du régime matrimonial, notarié en présence d'immeubles.
  articles: [civ 229-3]
  related: [divorce par consentement mutuel, état liquidatif]
- headword: séparation de fait
  domain: family
  minLevel: 5
  plain: Situation d'époux qui ne vivent plus ensemble, sans avoir fait aucune démarche officielle.
  licence: Cessation de la vie commune des époux en dehors de toute procédure. Elle laisse subsister les devoirs du mariage et le régime matrimonial.
  contrasts: [séparation de corps]
  related: [divorce pour altération définitive du lien conjugal]
- headword: séparation de corps
  domain: family
  minLevel: 5
  plain: Situation d'époux officiellement autorisés à ne plus vivre ensemble, tout en restant mariés.
  licence: Relâchement du mariage, judiciaire ou conventionnel, qui supprime le devoir de cohabitation sans dissoudre l'union. Il entraîne la séparation de biens et maintient le devoir de secours.
  articles: [civ 296, civ 299, civ 302]
  contrasts: [séparation de fait, divorce]
  related: [devoir de secours]
- headword: répudiation
  domain: family
  minLevel: 5
  plain: Renvoi d'une épouse par la seule décision de son mari, admis dans certains pays mais pas en France.
  licence: Rupture du mariage par la volonté discrétionnaire du mari, connue de certains droits étrangers. Depuis 2004, la Cour de cassation lui oppose l'égalité des époux lorsque la situation est proche de la France.
  related: [ordre public international, divorce]
- headword: pension alimentaire
  domain: family
  minLevel: 3
  plain: Somme versée chaque mois pour faire vivre un proche, souvent un enfant après la séparation des parents.
  licence: Versement périodique par lequel s'exécute un devoir d'entretien ou de secours envers un proche. Fixé d'après les besoins et les ressources, il est toujours révisable.
  articles: [civ 208, civ 373-2-2]
  related: [obligation alimentaire, contribution à l'entretien et à l'éducation de l'enfant, abandon de famille]
- headword: contribution à l'entretien et à l'éducation de l'enfant
  domain: family
  minLevel: 5
  plain: Part que chaque parent doit payer pour nourrir, loger et élever son fils ou sa fille.
  licence: Obligation de chaque parent de financer, à proportion de ses ressources, les besoins et la formation de son fils ou de sa fille. Elle ne cesse pas automatiquement à la majorité.
  articles: [civ 371-2]
  related: [pension alimentaire, obligation alimentaire]
- headword: juge aux affaires familiales
  acronym: JAF
  domain: family
  minLevel: 3
  plain: Magistrat qui prononce les divorces et décide chez quel parent vivent les enfants.
  licence: Magistrat du tribunal judiciaire compétent pour le divorce, les intérêts patrimoniaux des couples, l'exercice de l'autorité parentale et les obligations alimentaires.
  articles: [coj L213-3]
  contrasts: [juge des enfants]
  related: [divorce, autorité parentale]
- headword: médiation familiale
  domain: family
  minLevel: 4
  plain: Discussion guidée par une personne neutre pour aider des parents ou des proches fâchés à trouver un accord.
  licence: Processus amiable et confidentiel où un tiers qualifié aide des proches à régler leur conflit. Le juge ne peut la proposer en cas de violences alléguées ou d'emprise manifeste.
  articles: [civ 255, civ 373-2-10]
  related: [médiation, juge aux affaires familiales]
- headword: ordonnance de protection
  domain: family
  minLevel: 4
  plain: Décision rapide d'un juge pour mettre à l'abri une personne menacée par son compagnon ou son ancien compagnon.
  licence: Décision d'urgence du juge aux affaires familiales lorsque des violences dans le couple et un danger sont vraisemblables. Sans exiger de plainte, elle peut interdire tout contact et attribuer le logement.
  articles: [civ 515-9, civ 515-11]
  related: [violence conjugale, bracelet anti-rapprochement]
- headword: coparentalité
  domain: family
  minLevel: 4
  plain: Idée que le père et la mère continuent d'élever ensemble leur enfant, même après une séparation.
  licence: Principe d'exercice commun de l'autorité sur l'enfant, que la séparation du couple ne remet pas en cause. Chacun doit respecter les liens de l'enfant avec l'autre.
  articles: [civ 372, civ 373-2]
  related: [autorité parentale, résidence alternée]
- headword: résidence alternée
  domain: family
  minLevel: 3
  plain: Organisation où l'enfant de parents séparés vit tour à tour chez l'un et chez l'autre.
  licence: Fixation du lieu de vie de l'enfant successivement chez chacun de ses parents séparés. Consacrée en 2002, elle n'impose pas un partage égal du temps.
  articles: [civ 373-2-9]
  synonyms: [garde alternée]
  contrasts: [droit de visite et d'hébergement]
  related: [coparentalité]
- headword: droit de visite et d'hébergement
  domain: family
  minLevel: 3
  plain: Possibilité, pour le parent chez qui l'enfant ne vit pas, de l'accueillir certains week-ends et pendant les vacances.
  licence: Prérogative permettant au parent chez qui l'enfant ne réside pas habituellement de le rencontrer et de l'accueillir. Seuls des motifs graves justifient de la lui refuser.
  articles: [civ 373-2-1, civ 373-2-9]
  contrasts: [résidence alternée]
  related: [non-représentation d'enfant]
- headword: acte usuel
  domain: family
  minLevel: 5
  plain: Décision courante qu'un parent peut prendre seul pour son enfant, comme l'inscrire à la cantine.
  licence: Décision relative à l'enfant qui ne rompt pas avec le passé et n'engage pas son avenir. L'accord de l'autre parent y est présumé envers les tiers de bonne foi.
  articles: [civ 372-2]
  related: [autorité parentale]
- headword: délégation de l'autorité parentale
  domain: family
  minLevel: 5
  plain: Décision d'un juge qui confie à une autre personne tout ou partie du rôle des père et mère.
  licence: Transfert ou partage judiciaire, au profit d'un tiers, de l'exercice des droits et devoirs des père et mère. Volontaire ou imposée, la mesure est réversible.
  articles: [civ 377, civ 377-1]
  contrasts: [retrait total de l'autorité parentale]
  related: [autorité parentale]
- headword: retrait total de l'autorité parentale
  domain: family
  minLevel: 5
  plain: Décision d'un tribunal qui enlève à un père ou une mère dangereux tous ses droits sur son enfant.
  licence: Privation judiciaire de toutes les prérogatives d'un père ou d'une mère, après certaines condamnations ou une mise en danger manifeste de l'enfant. La filiation subsiste.
  articles: [civ 378, civ 378-1, civ 379]
  contrasts: [délégation de l'autorité parentale]
  related: [autorité parentale]
- headword: délaissement parental
  domain: family
  minLevel: 6
  plain: Situation d'un enfant placé dont le père et la mère ne s'occupent plus depuis un an.
  licence: Absence, pendant un an et sans empêchement, des relations nécessaires à l'éducation d'un enfant recueilli. Sa déclaration judiciaire ouvre la voie à l'adoption.
  articles: [civ 381-1, civ 381-2]
  related: [pupille de l'État, adoption]
- headword: audition de l'enfant
  domain: family
  minLevel: 4
  plain: Moment où un juge écoute ce qu'un mineur pense d'une affaire qui le concerne.
  licence: Recueil de la parole du mineur capable de discernement dans une procédure qui le concerne. De droit s'il le demande, il ne lui donne pas la qualité de partie.
  articles: [civ 388-1]
  related: [intérêt supérieur de l'enfant]
- headword: aide sociale à l'enfance
  acronym: ASE
  domain: family
  minLevel: 3
  plain: Service du département qui soutient les familles en difficulté et accueille les mineurs en danger.
  licence: Service départemental chargé de la prévention et de la protection des mineurs en danger. Il prend en charge ceux que lui confient les parents ou le juge.
  related: [assistance éducative, pupille de l'État]
- headword: information préoccupante
  domain: family
  minLevel: 5
  plain: Alerte envoyée au département quand on craint qu'un enfant soit en danger.
  licence: Alerte transmise à la cellule départementale sur un mineur qui pourrait être en danger. Elle déclenche une évaluation et se distingue du signalement adressé au procureur.
  related: [aide sociale à l'enfance]
- headword: tiers digne de confiance
  domain: family
  minLevel: 5
  plain: Proche à qui un juge remet un enfant en danger, plutôt que de le placer en foyer.
  licence: Particulier auquel le juge des enfants remet un mineur au titre de l'assistance éducative. Cette solution doit, sauf urgence, être examinée avant un placement institutionnel.
  articles: [civ 375-3]
  related: [assistance éducative]
- headword: pupille de l'État
  domain: family
  minLevel: 4
  plain: Enfant sans famille pour s'occuper de lui, pris en charge par la collectivité et qui peut être adopté.
  licence: Mineur privé de famille, admis à ce titre par l'aide sociale à l'enfance et adoptable. Sa tutelle est exercée par le préfet, avec un conseil de famille spécial.
  related: [aide sociale à l'enfance, adoption]
- headword: accouchement sous X
  domain: family
  minLevel: 4
  plain: Possibilité pour une femme de mettre un enfant au monde sans révéler qui elle est.
  licence: Faculté pour une femme de faire préserver le secret de son identité lors de la naissance. Elle est invitée, sans y être tenue, à laisser des renseignements sous pli fermé.
  articles: [civ 326]
  related: [accès aux origines personnelles, pupille de l'État]
- headword: accès aux origines personnelles
  domain: family
  minLevel: 5
  plain: Possibilité, pour une personne adoptée ou née d'un don, de chercher à savoir de qui elle vient.
  licence: Faculté de rechercher l'identité de ses parents de naissance ou du donneur dont on est issu, sans effet sur la filiation. La mère ayant demandé le secret peut le maintenir.
  related: [accouchement sous X, don de gamètes]
- headword: don de gamètes
  domain: family
  minLevel: 5
  plain: Fait d'offrir ses ovules ou ses spermatozoïdes pour aider d'autres personnes à avoir un enfant.
  licence: Apport gratuit de cellules reproductrices par un tiers en vue d'une procréation assistée, sans filiation possible. Depuis la loi de 2021, l'enfant majeur peut connaître l'identité de ce tiers.
  articles: [civ 342-9, civ 16-8-1]
  related: [assistance médicale à la procréation]
- headword: reconnaissance conjointe anticipée
  domain: family
  minLevel: 6
  plain: Déclaration faite chez le notaire par deux femmes, avant une PMA, pour être toutes deux mères de l'enfant.
  licence: Acte notarié souscrit par un couple de femmes lors du consentement à une procréation assistée. Il établit la filiation envers celle qui n'accouche pas.
  articles: [civ 342-11]
  related: [assistance médicale à la procréation, reconnaissance]
- headword: parent d'intention
  domain: family
  minLevel: 5
  plain: Personne qui fait porter un enfant par une autre femme dans le but de l'élever comme le sien.
  licence: Personne à l'origine d'une gestation pour autrui, qui entend être le père ou la mère de l'enfant, avec ou sans lien biologique.
  related: [gestation pour autrui]
- headword: présomption de paternité
  domain: family
  minLevel: 5
  plain: Règle qui fait automatiquement du mari le père de l'enfant de son épouse.
  licence: Règle rattachant au mari de la mère l'enfant conçu ou né pendant le mariage. Elle est écartée notamment si l'acte de naissance ne le désigne pas comme père.
  articles: [civ 312, civ 313]
  contrasts: [reconnaissance]
  related: [pater is est quem nuptiae demonstrant, filiation]
- headword: période légale de conception
  domain: family
  minLevel: 5
  plain: Intervalle de quatre mois, calculé à partir de la naissance, pendant lequel la grossesse est supposée avoir commencé.
  licence: Intervalle allant du trois centième au cent quatre-vingtième jour avant la naissance, durant lequel l'enfant est présumé avoir été engendré. La preuve contraire est admise.
  articles: [civ 311]
  related: [présomption de paternité]
- headword: action en recherche de paternité
  domain: family
  minLevel: 5
  plain: Procès par lequel un enfant demande qu'un homme soit déclaré officiellement son père.
  licence: Demande réservée à l'enfant, tendant à établir en justice sa filiation envers un homme. Elle est ouverte jusqu'à ses vingt-huit ans, et l'expertise biologique y est de droit, sauf motif légitime.
  articles: [civ 327, civ 321]
  contrasts: [action en contestation de paternité, action à fins de subsides]
  related: [action d'état]
- headword: action en recherche de maternité
  domain: family
  minLevel: 5
  plain: Procès par lequel un enfant demande qu'une femme soit reconnue officiellement comme sa mère.
  licence: Demande par laquelle l'enfant, faute de titre et de possession d'état, fait établir sa filiation envers une femme en prouvant qu'elle a accouché de lui.
  articles: [civ 325]
  related: [action d'état, filiation]
- headword: action en contestation de paternité
  domain: family
  minLevel: 5
  plain: Procès visant à faire dire que le père officiel d'un enfant n'est pas son vrai père.
  licence: Demande tendant à détruire une filiation en prouvant que le père légal n'a pas engendré l'enfant. Une possession d'état conforme au titre en restreint l'exercice.
  articles: [civ 332, civ 333]
  contrasts: [action en recherche de paternité]
  related: [désaveu de paternité, action d'état]
- headword: désaveu de paternité
  domain: family
  minLevel: 6
  plain: Ancien procès par lequel un mari faisait juger que l'enfant de sa femme n'était pas le sien.
  licence: Ancienne action par laquelle le mari renversait la présomption le désignant comme père. L'ordonnance du 4 juillet 2005 l'a fondue dans une action unique en contestation.
  related: [action en contestation de paternité, présomption de paternité]
- headword: action à fins de subsides
  domain: family
  minLevel: 6
  plain: Procès pour obtenir une pension d'un homme qui pourrait être le père, sans le faire déclarer tel.
  licence: Demande de pension formée par l'enfant sans filiation paternelle contre celui qui a eu des relations avec sa mère à l'époque de la conception. Elle n'établit aucune filiation.
  articles: [civ 342]
  contrasts: [action en recherche de paternité]
  related: [période légale de conception]
- headword: action d'état
  domain: family
  minLevel: 6
  plain: Procès qui vise à fixer ou à changer la place d'une personne dans une famille.
  licence: Demande en justice tendant à établir, contester ou modifier un élément du statut civil d'une personne, telle sa filiation. Elle est indisponible et ne se prête à aucune renonciation.
  articles: [civ 323]
  related: [action en recherche de paternité, action en contestation de paternité]
- headword: enfant légitime
  domain: family
  minLevel: 5
  plain: Ancien nom donné au fils ou à la fille de parents mariés ensemble.
  licence: Ancienne qualification de la personne issue de parents mariés l'un avec l'autre, longtemps mieux traitée par la loi. L'ordonnance du 4 juillet 2005 l'a supprimée.
  contrasts: [enfant naturel]
  related: [légitimation, filiation]
- headword: enfant naturel
  domain: family
  minLevel: 5
  plain: Ancien nom donné à une personne dont les parents n'étaient pas mariés ensemble.
  licence: Ancienne qualification de la personne née hors mariage. Son égalité de principe a été posée en 1972, avant que la catégorie disparaisse avec la réforme de 2005.
  contrasts: [enfant légitime]
  related: [enfant adultérin, filiation]
- headword: enfant adultérin
  domain: family
  minLevel: 5
  plain: Ancien nom de celui dont un parent était marié avec quelqu'un d'autre au moment de sa conception.
  licence: Ancienne qualification de la personne conçue alors qu'un de ses parents était marié à un tiers. Son infériorité successorale a été abolie en 2001, après l'arrêt Mazurek.
  contrasts: [enfant légitime]
  related: [enfant naturel]
- headword: légitimation
  domain: family
  minLevel: 6
  plain: Ancien moyen de donner à un enfant né hors mariage les mêmes droits que celui d'un couple marié.
  licence: Ancienne institution conférant à l'enfant naturel le statut d'enfant né en mariage, par l'union de ses parents ou par jugement. La réforme de 2005 l'a fait disparaître.
  related: [enfant légitime, enfant naturel]
- headword: adoption internationale
  domain: family
  minLevel: 5
  plain: Fait de devenir légalement le parent d'un enfant qui vivait dans un autre pays.
  licence: Création d'une filiation élective impliquant le déplacement d'un mineur d'un État vers un autre. La Convention de La Haye de 1993 la rend subsidiaire aux solutions du pays d'origine.
  related: [adoption, kafala]
- headword: kafala
  domain: family
  minLevel: 6
  plain: Engagement, prévu dans des pays musulmans, d'élever un enfant sans en devenir légalement le parent.
  licence: Recueil légal d'un mineur, connu notamment des droits algérien et marocain, qui ne crée pas de filiation. En France, il produit les effets d'une tutelle ou d'une délégation d'autorité parentale.
  contrasts: [adoption plénière]
  related: [délégation de l'autorité parentale]
- headword: administration légale
  domain: family
  minLevel: 5
  plain: Mission des parents qui gèrent l'argent et les biens de leur enfant mineur.
  licence: Pouvoir des parents exerçant l'autorité parentale de gérer le patrimoine du mineur et de le représenter. Les actes les plus graves exigent l'autorisation du juge des tutelles.
  articles: [civ 382, civ 387-1]
  contrasts: [jouissance légale]
  related: [autorité parentale, mineur]
- headword: jouissance légale
  domain: family
  minLevel: 6
  plain: Droit des parents de toucher les revenus des biens de leur enfant jusqu'à ses seize ans.
  licence: Droit des parents de percevoir les fruits des biens du mineur de moins de seize ans, à charge de l'entretenir. Les gains de son travail y échappent.
  articles: [civ 386-1, civ 386-2, civ 386-4]
  contrasts: [administration légale]
  related: [usufruit]
- headword: administrateur ad hoc
  domain: family
  minLevel: 5
  plain: Personne désignée pour défendre un enfant dans une affaire précise, quand ses parents sont mal placés pour le faire.
  licence: Représentant désigné en justice à un mineur pour un acte ou une procédure déterminés, notamment lorsque ses intérêts s'opposent à ceux de ses représentants légaux.
  articles: [civ 383, civ 388-2]
  related: [administration légale]
- headword: majeur protégé
  domain: family
  minLevel: 4
  plain: Adulte que la maladie ou le handicap empêche de gérer seul ses affaires, et que la loi fait aider.
  licence: Adulte soumis à une mesure juridique parce qu'une altération médicalement constatée de ses facultés l'empêche de pourvoir seul à ses intérêts. La mesure doit être nécessaire, subsidiaire et proportionnée.
  articles: [civ 425, civ 428]
  related: [tutelle, curatelle, sauvegarde de justice]
- headword: sauvegarde de justice
  domain: family
  minLevel: 5
  plain: Protection courte et légère d'un adulte, qui continue d'agir seul mais dont les actes nuisibles peuvent être annulés.
  licence: Mesure de protection temporaire laissant au majeur l'exercice de ses droits, tout en permettant de rescinder ou réduire ses actes. Elle dure un an au plus, renouvelable une fois.
  articles: [civ 433, civ 435, civ 439]
  contrasts: [tutelle, curatelle]
  related: [majeur protégé]
- headword: curatelle renforcée
  domain: family
  minLevel: 5
  plain: Protection d'un adulte qui décide encore avec une aide, mais dont les revenus et les factures sont gérés par un autre.
  licence: Régime d'assistance dans lequel le protecteur perçoit seul les revenus du majeur, règle ses dépenses et lui laisse l'excédent à disposition.
  articles: [civ 472]
  related: [curatelle, curateur]
- headword: tuteur
  domain: family
  minLevel: 3
  plain: Personne chargée de décider et d'agir à la place d'un orphelin ou d'un adulte très diminué.
  licence: Personne chargée de représenter de façon continue un mineur ou un majeur protégé dans les actes de la vie civile. Les actes de disposition requièrent en principe une autorisation.
  articles: [civ 408, civ 473, civ 505]
  contrasts: [curateur]
  related: [tutelle, subrogé tuteur]
- headword: curateur
  domain: family
  minLevel: 5
  plain: Personne qui aide un adulte fragile et signe avec lui les actes importants, sans le remplacer.
  licence: Personne chargée d'assister un majeur protégé dans les actes importants, sans en principe le représenter. Son concours se manifeste par une signature apposée à côté de la sienne.
  articles: [civ 467, civ 469]
  contrasts: [tuteur]
  related: [curatelle]
- headword: subrogé tuteur
  domain: family
  minLevel: 6
  plain: Personne qui surveille celui qui gère les affaires d'un orphelin ou d'un adulte protégé.
  licence: Organe chargé de contrôler la gestion du représentant d'une personne protégée et de le remplacer en cas de conflit d'intérêts. Il doit signaler au juge les fautes constatées.
  articles: [civ 410, civ 454]
  related: [tuteur, tutelle]
- headword: conseil de famille
  domain: family
  minLevel: 4
  plain: Groupe de proches réuni par un juge pour prendre les grandes décisions concernant un orphelin.
  licence: Organe collégial de la tutelle, présidé par le juge, qui désigne le tuteur et autorise les actes graves. De règle pour un mineur, il est facultatif pour un majeur.
  articles: [civ 399, civ 456]
  related: [tutelle, tuteur]
- headword: juge des tutelles
  domain: family
  minLevel: 4
  plain: Magistrat qui décide de protéger une personne incapable de gérer ses affaires et surveille ceux qui l'aident.
  licence: Magistrat qui ouvre et surveille les mesures de protection juridique. La fonction revient au juge des contentieux de la protection pour les majeurs, au juge aux affaires familiales pour les mineurs.
  articles: [civ 416]
  related: [tutelle, majeur protégé]
- headword: mandataire judiciaire à la protection des majeurs
  acronym: MJPM
  domain: family
  minLevel: 5
  plain: Professionnel qui s'occupe des affaires d'un adulte fragile quand aucun proche ne peut le faire.
  licence: Professionnel inscrit sur une liste préfectorale, à qui le juge confie une tutelle ou une curatelle lorsqu'aucun membre de l'entourage ne peut l'assumer.
  articles: [civ 450]
  related: [tuteur, curateur]
- headword: habilitation familiale
  domain: family
  minLevel: 5
  plain: Autorisation donnée par un juge à un proche d'agir pour un adulte diminué, sans contrôle régulier ensuite.
  licence: Mesure autorisant un proche à représenter ou assister un majeur hors d'état de pourvoir à ses intérêts. Supposant l'entente de l'entourage, elle dispense de comptes annuels.
  articles: [civ 494-1]
  related: [majeur protégé, tutelle]
- headword: mandat de protection future
  domain: family
  minLevel: 5
  plain: Document par lequel on choisit à l'avance qui s'occupera de ses affaires si l'on perd ses facultés.
  licence: Contrat désignant par avance celui qui représentera une personne devenue incapable de pourvoir seule à ses intérêts. Notarié, il permet des actes de disposition ; il prime les mesures judiciaires.
  articles: [civ 477, civ 490]
  contrasts: [mandat à effet posthume]
  related: [majeur protégé, mandat]
- headword: mesure d'accompagnement judiciaire
  acronym: MAJ
  domain: family
  minLevel: 6
  plain: Décision d'un juge qui confie à un professionnel les aides sociales d'un adulte n'arrivant pas à les gérer.
  licence: Dispositif confiant à un mandataire la gestion des prestations sociales d'un majeur dont la santé ou la sécurité est compromise, après l'échec d'un suivi social. Il n'entraîne aucune incapacité.
  articles: [civ 495, civ 495-3]
  related: [mandataire judiciaire à la protection des majeurs]
- headword: insanité d'esprit
  domain: family
  minLevel: 5
  plain: État d'une personne qui n'avait pas toute sa tête en signant un acte, ce qui permet de l'annuler.
  licence: Trouble mental privant une personne de discernement au moment d'un acte juridique. Cause de nullité même sans mesure de protection, il doit être prouvé par le demandeur.
  articles: [civ 414-1]
  related: [trouble mental, nullité relative]
